export const alerts = {
  overline: 'Never miss it',
  title: 'Alerts',
  kinds: {
    meteor: { title: 'Meteor showers', detail: 'On the evening of each good peak' },
    iss: { title: 'Space station passes', detail: 'Shortly before it crosses your sky' },
    aurora: { title: 'Aurora', detail: 'When a magnetic storm reaches you at night' },
    nova: { title: 'The Blaze Star', detail: 'When observers see T Coronae Borealis erupt' },
  },
  lastChecked: 'Checked {{time}}',
  notChecked: 'Not checked yet',
  lastFired: 'last alert {{time}}',
  footnote:
    'Showers and passes are scheduled ahead. The aurora and the nova are checked when you open the app, and in the background when your phone allows it.',
  denied: {
    overline: 'Notifications are off',
    message: 'Allow notifications for Starthread to get these alerts.',
  },
  pass: {
    title: 'The space station passes at {{time}}',
    body: '{{direction}}, for a bright star that moves and does not blink.',
  },
  shower: {
    title: '{{name}} peak tonight',
    body: 'Best around {{time}}. Find somewhere dark and give your eyes time.',
  },
  aurora: {
    title: 'Aurora is possible now',
    north: 'Find a dark place and look north.',
    south: 'Find a dark place and look south.',
  },
  nova: {
    title: 'The Blaze Star has erupted',
    body: 'T Coronae Borealis can be seen without a telescope for a few nights. Tap to be guided to it.',
  },
};

export const people = {
  section: 'People',
  add: 'Add a person',
  emptyPrompt: 'Who do you wish were here?',
  emptyDetail: 'Add them, and look up at the same moment.',
  nextMoment: 'Look up with {{name}} at {{time}}',
  laterMoment: 'Look up with {{name}} on {{date}}',
  liveMoment: 'Look up with {{name}} now',
  sky: {
    day: 'Their sky now, behind the daylight',
    twilight: 'Their sky now, in twilight',
    night: 'The night above them now',
  },
  moments: 'Your moments',
  noMoments: 'Choose a time, and you both look up at the same thing, however far apart you are.',
  editor: {
    overline: 'People',
    addTitle: 'Add a person',
    editTitle: 'Edit this person',
    name: 'Name',
    namePlaceholder: 'Their name, or what you call them',
    town: 'Their town',
    townMissing: 'Choose their town.',
    privacy: 'This stays on your phone until you send them a link.',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'Your moments together are deleted too, and the links that you made for them stop working.',
  },
};

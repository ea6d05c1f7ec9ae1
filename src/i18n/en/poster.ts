export const poster = {
  overline: 'Keep this sky',
  listTitle: 'Your posters',
  defaultTitle: 'Tonight’s sky',
  preview: 'Poster preview. {{title}}. {{fact}}',
  from: 'from {{name}}',
  findAt: 'Find your sky at {{address}}',
  findInStore: 'Find your sky: search for it in your app store',
  timeUnknown: 'Time unknown, shown at 22:00',
  imageCredit: 'Milky Way: ESO/S. Brunier, CC BY 3.0',
  belowHorizon: 'It is below the horizon at this moment, so the poster shows the whole sky.',
  privacy: 'A poster names the town, never your coordinates.',
  saved: 'Saved to your photos.',
  fields: {
    title: 'Title',
    fact: 'Fact',
    numberedFact: 'Fact {{number}}',
    name: 'Name',
    optional: 'Optional',
    nameInvalid: 'Keep the name to one line of {{limit}} characters.',
    mention: 'Mention Starthread',
  },
  actions: { save: 'Save', share: 'Share', send: 'Send' },
  problems: {
    denied:
      'Starthread is not allowed to add photos. Allow it in Settings, or use Share. The poster is kept on the You tab.',
    failed: 'The picture could not be made or saved. Your phone may be out of space. Try again.',
    unknownTown:
      'This sky’s town is not in the app’s list. Edit the night and choose its place again.',
  },
  deletion: {
    title: 'Delete this poster?',
    message: 'Copies in your photos stay.',
    referenced: 'This poster belongs to a sent sky. Remove that from Sent skies first.',
  },
  empty: { overline: 'No posters yet', message: 'Tap anything in the sky, then “Keep this sky”.' },
};

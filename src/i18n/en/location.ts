export const location = {
  title: 'Where are you looking up from?',
  hint: 'Pick your town, and we’ll set the stars.',
  overline: {
    denied: 'Location is off',
    unavailable: 'No position found',
    locating: 'Finding you',
    idle: 'Your place',
  },
  locating: {
    title: 'Finding your sky',
    message: 'Your position sets the stars. The sky is worked out on this phone.',
    chooseTown: 'Choose a town instead',
  },
  current: {
    fix: 'Near {{place}}, from your phone’s position.',
    lastKnown: 'Near {{place}}, from your last known position.',
    manual: 'You’re seeing the sky over {{place}}.',
  },
  failure: {
    denied: 'Location is off for Starthread. Allow it in Settings, or choose a town.',
    unavailable: 'Your position could not be found. Check that location is on, or choose a town.',
  },
  searchLabel: 'Search for a town',
  results: 'Towns',
  noResults: 'No town by that name. Try the nearest larger one: its sky looks the same.',
  typeToSearch: 'Type a name. Towns all over the world are stored on your phone.',
  chooseTown: 'Choose a town',
  showSky: 'Show the sky over {{town}}',
  choose: 'Choose {{town}}',
  whichTown: 'Which town?',
  usePosition: 'Use my position',
  allowInSettings: 'Allow location in Settings',
  lookUp: {
    action: 'Look up this place’s name',
    message:
      'This sends your position, rounded to about 1 km, to your phone’s map service (Apple or Google).',
    confirm: 'Look it up',
    failed: 'This place’s name could not be found. You can choose a town instead.',
    failedAutomatically:
      'This place’s name could not be found. Tap the town above the sky to choose another.',
  },
};

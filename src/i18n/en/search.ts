export const search = {
  overline: 'Search',
  title: 'Find it in the sky',
  label: 'Star, planet, constellation, galaxy…',
  clear: 'Clear the text',
  guideHint: 'Guides you to it',
  upAt: 'Up · {{direction}}, {{height}}',
  belowHorizon: 'Below the horizon',
  kinds: { satellite: 'Satellite', aircraft: 'Plane' },
  upNow: 'Up now',
  upThen: 'Up in this sky',
  examplesTitle: 'Try',
  examples: {
    star: 'North Star',
    pattern: 'Big Dipper',
    designation: 'M31',
    nebula: 'Nebula',
    spacecraft: 'Voyager',
    blackHole: 'Black hole',
  },
  noResults: {
    overline: 'Nothing found',
    message:
      'That name isn’t in our catalogue. Try a star, a planet, a constellation or a number like M31.',
    action: 'See what’s up',
  },
};

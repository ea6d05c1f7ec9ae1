export const search = {
  label: 'Search the whole sky',
  clear: 'Clear the text',
  guideHint: 'Guides you to it',
  upAt: 'Up · {{direction}}, {{height}}',
  upOverhead: 'Up · overhead',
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
      'Nothing in the sky goes by that name. Try a star, a planet, a constellation or a number like M31.',
    action: 'See what’s up',
  },
};

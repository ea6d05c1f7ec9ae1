export const events = {
  screenTitle: 'Events to 2030',
  seenFrom: 'As seen from {{town}}',
  cardOverline: 'Coming up',
  alerts: 'Alerts',
  loading: 'Working out your sky…',
  footnote: 'Only what can be seen from {{town}} is listed. Times are local.',
  empty: {
    overline: 'Nothing to come',
    message: 'No more events of this kind can be seen from {{town}} before the end of 2030.',
    highlights: 'No highlights are left for {{town}} before the end of 2030.',
  },
  notVisible: { overline: 'Out of sight', message: 'It cannot be seen from {{town}}.' },
  filter: {
    highlights: 'Highlights',
    eclipses: 'Eclipses',
    meteors: 'Meteors',
    planets: 'Planets',
  },
  countdown: {
    past: 'already over',
    today: 'today',
    tomorrow: 'tomorrow',
    days: 'in {{amount}} days',
    months: 'in {{amount}} months',
  },
  eclipseKind: { penumbral: 'Penumbral', partial: 'Partial', annular: 'Annular', total: 'Total' },
  title: {
    solarEclipse: '{{kind}} solar eclipse',
    lunarEclipse: '{{kind}} lunar eclipse',
    shower: '{{name}} at their peak',
    opposition: '{{name}} at its brightest',
    elongation: '{{name}} farthest from the Sun’s glare',
    morning: '{{name}} in the morning sky',
    evening: '{{name}} in the evening sky',
    conjunction: '{{name}} meets {{otherName}}',
  },
  summary: {
    moon: '{{time}} · {{value}} of the Sun covered',
    umbra: '{{time}} · {{value}} in shadow',
    penumbra: '{{time}} · {{value}} faintly shaded',
    shower: '{{time}} · about {{value}} an hour',
    moonlitShower: 'Bright Moon · about {{value}} an hour',
    opposition: '{{time}} · magnitude {{value}}',
    elongation: '{{time}} · {{value}} from the Sun',
    conjunction: '{{time}} · {{value}} apart',
  },
  covered: '{{value}} covered',
  coveredInTown: 'From {{town}}: {{value}} of the Sun covered',
  coverage: {
    moon: 'of the Sun is covered',
    umbra: 'of the Moon is in Earth’s shadow',
    penumbra: 'of the Moon is in the faint outer shadow',
  },
  safety: {
    short: 'Only look through eclipse glasses.',
    lunar: 'Safe to watch with your eyes alone.',
    title: 'Never look straight at the Sun',
    long: 'Even a sliver can blind you. Use eclipse glasses marked ISO 12312-2. Sunglasses are not enough, and binoculars, telescopes and cameras need their own solar filter.',
    totality: 'Take the glasses off only while the Sun is completely covered.',
  },
  contactTimes: 'Local times · {{town}}',
  contact: {
    partialBegin: 'Eclipse begins',
    centralBegin: '{{centralPhase}} begins',
    peak: 'Greatest eclipse',
    centralEnd: '{{centralPhase}} ends',
    partialEnd: 'Eclipse ends',
    rising: 'Rises, already eclipsed',
    setting: 'Sets, still eclipsed',
  },
  centralPhase: { total: 'Totality', annular: 'Ring of fire' },
  centralDuration: '{{centralPhase}} lasts',
  path: {
    title: 'Path of the shadow',
    total:
      'Inside the band, the Moon covers the whole Sun. The dotted line leads from you to its middle.',
    annular:
      'Inside the band, the Sun becomes a ring. The dotted line leads from you to its middle.',
  },
  viewing: 'Best at {{time}} · {{value}} high',
  shower: {
    night: 'The night of {{dates}}',
    chartCaption:
      'Meteors through the night, hour by hour. Any pale part of a bar is lost to moonlight.',
    ownSky: 'Under your sky',
    darkSite: 'At a dark site',
    perHour: 'Meteors an hour, at best',
    moonLit: '{{value}} lit',
    moon: {
      none: 'The Moon stays out of the way',
      moderate: 'The Moon hides the fainter meteors',
      strong: 'A bright Moon spoils even a dark site',
    },
  },
  planet: {
    elongation: 'Angle from the Sun',
    conjunction: 'Angle between them',
    magnitude: 'Magnitude',
    needsBinoculars: 'You will need binoculars or a telescope',
    distance: 'Distance',
  },
  about: {
    opposition:
      'At opposition Earth passes between the planet and the Sun. It is near its closest and brightest, and stays a fine sight for weeks either side.',
    elongation:
      'At greatest elongation the planet stands as far from the Sun’s glare as it gets this time round. Find a clear, low horizon.',
    conjunction:
      'In a conjunction two planets line up from where we stand. In space they are still many millions of kilometres apart.',
    shower:
      'The meteors stream away from this point but appear all over the sky. Lie back and give your eyes twenty minutes in the dark.',
    lunarEclipse:
      'The Moon passes through Earth’s shadow. Where it is deep inside, it glows red with the light of every sunrise and sunset on Earth. It is safe to watch with your eyes alone.',
    penumbral:
      'The Moon only crosses the faint outer part of Earth’s shadow. Look for a soft shading along one edge around the greatest eclipse.',
  },
  details: 'See details',
  showInSky: 'Show in the sky',
};

export const darkSky = {
  title: 'Dark-sky finder',
  cardOverline: 'Away from the lights',
  startingFrom: 'From {{town}}',
  searching: 'Looking for the nearest dark sky…',
  course: '{{value}} to the {{direction}}',
  planVisit: 'See its sky and best nights',
  nearest: {
    overline: 'Nearest dark area',
    title: 'Near {{town}}',
    remote: 'Far from any town',
    note: 'Found on a satellite picture. Check the roads and access before you go.',
  },
  inside: {
    title: 'You are already under a dark sky',
    note: 'Walk away from nearby lamps and give your eyes twenty minutes.',
  },
  darkness: { city: 'city sky', suburb: 'suburban sky', rural: 'rural sky', dark: 'dark sky' },
  stars: {
    title: 'What you would see',
    here: 'Here',
    there: 'There',
    count: '{{value}} stars',
    gain: 'About {{value}} more stars at once',
    noGain: 'Its sky is no darker than your own.',
  },
  nights: {
    title: 'Next moonless nights',
    duration: '{{value}} of darkness with no Moon',
    chartCaption: 'One bar a night. The taller it is, the more of that night is free of the Moon.',
    none: {
      overline: 'No dark nights',
      message:
        'The Sun or the Moon lights every one of the next thirty nights here. Look again in a few weeks.',
    },
  },
  sites: { title: 'Known sites, nearest first', more: 'Show more sites' },
  designation: {
    park: 'Dark-sky park',
    reserve: 'Dark-sky reserve',
    sanctuary: 'Dark-sky sanctuary',
    preserve: 'Dark-sky preserve',
    observatory: 'Observatory site',
    uncertified: 'Stargazing spot',
  },
  siteNote: {
    certified: 'Certified by DarkSky International. The point marks a large area, not an entrance.',
    preserve:
      'Designated by the Royal Astronomical Society of Canada. The point marks a large area, not an entrance.',
    observatory: 'Home to a working observatory, which may not be open to visitors.',
    uncertified: 'Suggested by stargazers, but not certified. Its position is approximate.',
  },
};

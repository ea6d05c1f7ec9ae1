export const journeys = {
  overline: 'Journey',
  sound: {
    turnOn: 'Play the synthesised sound',
    turnOff: 'Stop the sound',
    note: 'Synthesised sound. Space is silent.',
  },
  galaxy: {
    card: 'Stand inside the galaxy',
    title: 'Inside the galaxy',
    picture: 'A photograph of the whole sky, with the Milky Way all around you',
    followPhone: 'Look with your phone',
    holdView: 'Hold the view',
    position: 'Landmark {{position}} of {{landmarkCount}}',
    previous: 'Previous landmark',
    next: 'Next landmark',
    credit: 'Photograph: ESO/S. Brunier · Sound: synthesised',
    open: {
      overline: 'All around you',
      name: 'The Milky Way',
      caption:
        'This is your own sky with the Earth taken away. Drag to look around, even below your feet.',
    },
  },
  blackHole: {
    card: 'Black hole',
    title: 'Into a black hole',
    picture: 'A black shadow inside a glowing disc, bending the light of the Milky Way into rings',
    clockRatio: 'Clock ratio',
    hourAtHome: 'An hour at home lasts {{minutes}} minutes for you.',
    distance: 'Distance',
    horizonRadii: '{{value}} horizon radii',
    farAway: 'Far away',
    eventHorizon: 'Event horizon',
    play: 'Fall',
    pause: 'Hover here',
    replay: 'Fall again',
  },
};

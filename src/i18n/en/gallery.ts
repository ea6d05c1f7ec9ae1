export const gallery = {
  title: 'Telescope Gallery',
  overline: '{{imageCount}} images · {{telescopeCount}} telescopes',
  imageCount: '{{imageCount}} images',
  position: '{{position}} of {{imageCount}}',
  creditNote: 'Images: NASA, ESA, ESO, NRAO. Full credit on each picture.',
  publicDomain: 'Public domain',
  findInSky: 'Find it in the sky',
  previous: 'Previous image',
  next: 'Next image',
  telescope: {
    hubble: { name: 'Hubble', fullName: 'Hubble Space Telescope', detail: 'In orbit' },
    mpgEso: {
      name: 'MPG/ESO 2.2 m',
      fullName: 'MPG/ESO 2.2-metre telescope',
      detail: 'La Silla, Chile',
    },
    vlt: { name: 'Very Large Telescope', fullName: 'Very Large Telescope', detail: 'Paranal' },
    alma: { name: 'ALMA', fullName: 'ALMA radio telescope', detail: 'Radio' },
  },
};

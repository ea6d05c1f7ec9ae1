import type { Credit } from './credit';

export const MAP_CREDITS: Credit[] = [
  {
    kind: 'image',
    subject: { en: 'Night lights (Black Marble 2012)', tr: 'Gece ışıkları (Black Marble 2012)' },
    author: 'NASA Earth Observatory, NOAA NGDC (Suomi NPP VIIRS), via NASA WorldWind',
    license: 'Apache-2.0',
  },
  {
    kind: 'data',
    subject: { en: 'Coastlines', tr: 'Kıyı çizgileri' },
    author: 'Natural Earth, via world-atlas by Mike Bostock',
    license: 'Public domain; ISC',
    url: 'https://www.naturalearthdata.com',
  },
  {
    kind: 'data',
    subject: { en: 'Certified dark-sky places', tr: 'Belgeli karanlık gökyüzü alanları' },
    author: 'DarkSky International; Royal Astronomical Society of Canada',
    license: 'Public facts',
    url: 'https://darksky.org/places',
  },
];

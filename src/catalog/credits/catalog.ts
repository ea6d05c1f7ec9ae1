import type { Credit } from './credit';

export const CATALOG_CREDITS: readonly Credit[] = [
  {
    kind: 'data',
    subject: {
      en: 'Stars, constellations and deep-sky objects',
      tr: 'Yıldızlar, takımyıldızlar ve derin uzay cisimleri',
    },
    author:
      'd3-celestial © 2015 Olaf Frohn; XHIP (Anderson and Francis 2012); ESA Hipparcos; SEDS; Saguaro Astronomy Club',
    license: 'BSD-3-Clause',
    url: 'https://github.com/ofrohn/d3-celestial',
  },
  {
    kind: 'data',
    subject: {
      en: 'Star distances, motions and spectra',
      tr: 'Yıldız uzaklıkları, hareketleri ve tayfları',
    },
    author: 'ESA Hipparcos and SIMBAD measurements, from the Stellarium star catalogue',
    license: 'GPL-2.0-or-later (Stellarium); measured values only',
    url: 'https://stellarium.org',
  },
  {
    kind: 'data',
    subject: { en: 'Towns', tr: 'Yerleşim yerleri' },
    author: 'GeoNames (geonames.org)',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    kind: 'data',
    subject: { en: 'Country names', tr: 'Ülke adları' },
    author: 'Unicode CLDR',
    license: 'Unicode-3.0',
    url: 'https://cldr.unicode.org',
  },
  {
    kind: 'data',
    subject: { en: 'Meteor showers', tr: 'Göktaşı yağmurları' },
    author:
      'International Meteor Organization; Global Meteor Network; NASA Meteoroid Environment Office',
    license: 'Published figures',
    url: 'https://www.imo.net',
  },
  {
    kind: 'data',
    subject: { en: 'Spacecraft positions', tr: 'Uzay aracı konumları' },
    author: 'NASA/JPL Horizons',
    license: 'Published figures',
    url: 'https://ssd.jpl.nasa.gov/horizons/',
  },
];

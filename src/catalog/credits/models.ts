import type { Credit } from './credit';

/** Data that ships inside a library instead of under `assets/`. */
export const MODEL_CREDITS: readonly Credit[] = [
  {
    kind: 'data',
    subject: { en: 'Sun, Moon and planet positions', tr: 'Güneş, Ay ve gezegen konumları' },
    author: 'Astronomy Engine by Don Cross',
    license: 'MIT',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    kind: 'data',
    subject: { en: 'World Magnetic Model 2025', tr: 'Dünya Manyetik Modeli 2025' },
    author: 'NOAA NCEI and the British Geological Survey, via magvar',
    license: 'Public domain; MIT',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    kind: 'data',
    subject: { en: 'Time zones', tr: 'Saat dilimleri' },
    author: 'IANA Time Zone Database, via Moment Timezone',
    license: 'Public domain; MIT',
    url: 'https://www.iana.org/time-zones',
  },
];

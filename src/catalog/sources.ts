import type { Source } from './figure';

export const ASTRONOMY_ENGINE: Source = {
  title: 'Astronomy Engine',
  contribution: {
    en: 'Positions and brightness, worked out on your phone',
    tr: 'Konumlar ve parlaklıklar, telefonunda hesaplanır',
  },
  url: 'https://github.com/cosinekitty/astronomy',
};

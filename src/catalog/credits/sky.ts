import type { Credit } from './credit';

export const SKY_CREDITS: readonly Credit[] = [
  {
    kind: 'image',
    subject: {
      en: 'Milky Way panorama (stars removed, colours adjusted)',
      tr: 'Samanyolu panoraması (yıldızları çıkarıldı, renkleri ayarlandı)',
    },
    author: 'ESO/S. Brunier',
    license: 'CC BY 3.0',
    url: 'https://www.eso.org/public/images/eso0932a/',
  },
  {
    kind: 'image',
    subject: { en: 'Clear daytime sky', tr: 'Açık gündüz gökyüzü' },
    author: 'Greg Zaal, HDRI Haven',
    license: 'CC0',
    url: 'https://polyhaven.com/hdris',
  },
];

import { GALLERY_IMAGES } from '../galleryImages';

import type { Credit } from './credit';

export const JOURNEY_CREDITS: readonly Credit[] = [
  {
    kind: 'image',
    subject: {
      en: 'The 360° galaxy (colours adjusted, two planets painted out)',
      tr: '360° gökada (renkleri ayarlandı, iki gezegen silindi)',
    },
    author: 'ESO/S. Brunier',
    license: 'CC BY 3.0',
    url: 'https://www.eso.org/public/images/eso0932a/',
  },
  ...GALLERY_IMAGES.map(({ title, author, license }) => ({
    kind: 'image' as const,
    subject: { en: `Gallery: ${title.en}`, tr: `Galeri: ${title.tr}` },
    author,
    license,
  })),
];

import type { gallery as english } from '../en/gallery';

export const gallery: typeof english = {
  title: 'Teleskop Galerisi',
  overline: '{{imageCount}} görüntü · {{telescopeCount}} teleskop',
  imageCount: '{{imageCount}} görüntü',
  position: '{{position}} / {{imageCount}}',
  creditNote: 'Görüntüler: NASA, ESA, ESO, NRAO. Tam künye her görüntünün altında.',
  publicDomain: 'Kamu malı',
  findInSky: 'Gökyüzünde bul',
  previous: 'Önceki görüntü',
  next: 'Sonraki görüntü',
  telescope: {
    hubble: { name: 'Hubble', fullName: 'Hubble Uzay Teleskobu', detail: 'Yörüngede' },
    mpgEso: {
      name: 'MPG/ESO 2,2 m',
      fullName: 'MPG/ESO 2,2 metrelik teleskobu',
      detail: 'La Silla, Şili',
    },
    vlt: { name: 'Çok Büyük Teleskop', fullName: 'Çok Büyük Teleskop', detail: 'Paranal' },
    alma: { name: 'ALMA', fullName: 'ALMA radyo teleskobu', detail: 'Radyo' },
  },
};

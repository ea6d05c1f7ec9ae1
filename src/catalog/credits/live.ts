import type { Credit } from './credit';

export const LIVE_CREDITS: Credit[] = [
  {
    kind: 'data',
    subject: { en: 'Cloud forecast', tr: 'Bulut tahmini' },
    author: 'MET Norway',
    license: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    kind: 'data',
    subject: { en: 'Plane positions', tr: 'Uçak konumları' },
    author: 'adsb.lol',
    license: 'ODbL 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    kind: 'data',
    subject: { en: 'Flight routes', tr: 'Uçuş rotaları' },
    author: 'Virtual Radar Server standing data',
    license: 'CC0',
  },
  {
    kind: 'data',
    subject: { en: 'Satellite orbits', tr: 'Uydu yörüngeleri' },
    author: 'CelesTrak; US Space Force',
    license: 'Public data',
  },
  {
    kind: 'data',
    subject: { en: 'Geomagnetic activity (Kp)', tr: 'Jeomanyetik etkinlik (Kp)' },
    author: 'NOAA Space Weather Prediction Center',
    license: 'Public domain',
  },
  {
    kind: 'data',
    subject: { en: 'Deep-space link', tr: 'Derin uzay bağlantısı' },
    author: 'NASA/JPL DSN Now',
    license: 'Public data',
  },
  {
    kind: 'data',
    subject: { en: 'Brightness of T Coronae Borealis', tr: 'T Coronae Borealis’in parlaklığı' },
    author: 'AAVSO International Database and its observers worldwide',
    license: 'AAVSO data usage guidelines',
  },
  {
    kind: 'data',
    subject: { en: 'Stars with planets', tr: 'Gezegenli yıldızlar' },
    author: 'NASA Exoplanet Archive (Caltech/IPAC)',
    license: 'Public data',
  },
  {
    kind: 'image',
    subject: { en: 'Recent pictures of the Sun', tr: 'Güneş’in güncel görüntüleri' },
    author: 'NASA/SDO and the AIA science team, via Helioviewer; NOAA GOES SUVI',
    license: 'Public data',
  },
  {
    kind: 'image',
    subject: { en: 'The Sun on 24 June 2013', tr: '24 Haziran 2013’te Güneş' },
    author: 'NASA/SDO and the AIA science team, via SunPy',
    license: 'BSD-2-Clause',
  },
];

import type { Credit } from './credit';

const PUBLIC_DOMAIN = 'Public domain';

function createImageCredit(en: string, tr: string, author: string, license: string): Credit {
  return { kind: 'image', subject: { en, tr }, author, license };
}

export const DISC_CREDITS: readonly Credit[] = [
  createImageCredit('Map of the Moon', 'Ay haritası', 'USGS Astrogeology / NASA', PUBLIC_DOMAIN),
  createImageCredit(
    'Planet maps and Saturn’s rings, based on NASA spacecraft imagery (colours adjusted)',
    'NASA uzay araçlarının görüntülerine dayanan gezegen haritaları ve Satürn’ün halkaları (renkler ayarlandı)',
    'Solar System Scope',
    'CC BY 4.0',
  ),
  createImageCredit(
    'Clouds of Venus (contrast reduced)',
    'Venüs’ün bulutları (karşıtlık azaltıldı)',
    'Oleg Pluton (Helleformer)',
    'CC BY 4.0',
  ),
  createImageCredit('Andromeda Galaxy', 'Andromeda Gökadası', 'LEE and HG731GZ', 'CC BY 3.0'),
  createImageCredit(
    'Orion Nebula, Pleiades, M33 and NGC 253',
    'Avcı Bulutsusu, Ülker, M33 ve NGC 253',
    'HG731GZ',
    'CC BY 3.0',
  ),
  createImageCredit(
    'M8, M17, M104, IC 2944, NGC 2264, and the Horsehead and Helix nebulae',
    'M8, M17, M104, IC 2944, NGC 2264, Atbaşı ve Helis bulutsuları',
    'Dylan O’Donnell',
    PUBLIC_DOMAIN,
  ),
  createImageCredit('M44 and IC 1396', 'M44 ve IC 1396', 'Giuseppe Donatiello', 'CC0 1.0'),
  createImageCredit('M74', 'M74', 'Bart Delsaert', 'CC BY 3.0'),
  createImageCredit('M83', 'M83', 'TRAPPIST/E. Jehin/ESO', 'CC BY 4.0'),
  createImageCredit('Veil Nebula', 'Peçe Bulutsusu', 'Jose Mtanous', PUBLIC_DOMAIN),
  createImageCredit('California Nebula', 'Kaliforniya Bulutsusu', 'Zhao Jingna', 'CC BY 3.0'),
  createImageCredit('NGC 6231', 'NGC 6231', 'Wang Lingyi', PUBLIC_DOMAIN),
  createImageCredit('Centaurus A and NGC 6752', 'Erboğa A ve NGC 6752', 'ESO', 'CC BY 4.0'),
  createImageCredit('NGC 3532', 'NGC 3532', 'ESO/G. Beccari', 'CC BY 4.0'),
  createImageCredit('Jewel Box', 'Mücevher Kutusu', 'ESO/Y. Beletsky', 'CC BY 4.0'),
  createImageCredit(
    'Large Magellanic Cloud',
    'Büyük Macellan Bulutu',
    'ESO/R. Gendler and Sun Shuwei',
    'CC BY 4.0',
  ),
  createImageCredit('Rho Ophiuchi clouds', 'Rho Ophiuchi bulutları', 'ESO/S. Guisard', 'CC BY 4.0'),
  createImageCredit(
    'Centre of the Milky Way',
    'Samanyolu’nun merkezi',
    'ESO/S. Brunier',
    'CC BY 3.0',
  ),
  createImageCredit(
    'Whirlpool Galaxy',
    'Girdap Gökadası',
    'NASA, ESA, S. Beckwith (STScI) and the Hubble Heritage Team (STScI/AURA)',
    PUBLIC_DOMAIN,
  ),
  createImageCredit(
    'Hubble eXtreme Deep Field',
    'Hubble Aşırı Derin Alanı',
    'NASA, ESA, G. Illingworth, D. Magee, P. Oesch (UCSC), R. Bouwens (Leiden) and the HUDF09 Team',
    PUBLIC_DOMAIN,
  ),
];

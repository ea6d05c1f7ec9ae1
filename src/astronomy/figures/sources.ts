import type { Source } from '../../catalog/figure';

export const DEEP_SKY_CATALOGS: Source = {
  title: 'SEDS Messier Database, Stellarium',
  contribution: {
    en: 'The brightness, size and distance of clusters, nebulae and galaxies',
    tr: 'Küme, bulutsu ve gökadaların parlaklığı, boyutu ve uzaklığı',
  },
  url: 'http://www.messier.seds.org/',
};

export const JPL_HORIZONS: Source = {
  title: 'NASA JPL Horizons',
  contribution: {
    en: 'The position and speed of the spacecraft',
    tr: 'Uzay aracının konumu ve hızı',
  },
  url: 'https://ssd.jpl.nasa.gov/horizons/',
};

export const GRAVITY_2022: Source = {
  title: 'GRAVITY Collaboration, 2022',
  contribution: {
    en: 'The orbits of stars around the black hole',
    tr: 'Kara deliğin çevresindeki yıldızların yörüngeleri',
  },
  url: 'https://ui.adsabs.harvard.edu/abs/2022A%26A...657L..12G',
};

export const BESSELL_1998: Source = {
  title: 'Bessell, Castelli and Plez, 1998',
  contribution: { en: 'The light of a magnitude 0 star', tr: '0 kadirlik bir yıldızın ışığı' },
  url: 'https://ui.adsabs.harvard.edu/abs/1998A%26A...333..231B',
};

export const SCHAEFER_1990: Source = {
  title: 'Schaefer, 1990',
  contribution: {
    en: 'The faintest star an eye can see against a given sky',
    tr: 'Gözün belirli bir gökyüzünde seçebildiği en sönük yıldız',
  },
  url: 'https://ui.adsabs.harvard.edu/abs/1990PASP..102..212S',
};

export const KRISCIUNAS_1991: Source = {
  title: 'Krisciunas and Schaefer, 1991',
  contribution: {
    en: 'How much the Moon brightens the sky',
    tr: 'Ay’ın gökyüzünü ne kadar aydınlattığı',
  },
  url: 'https://ui.adsabs.harvard.edu/abs/1991PASP..103.1033K',
};

export const PATAT_2006: Source = {
  title: 'Patat, Ugolnikov and Postylyakov, 2006',
  contribution: {
    en: 'How bright the sky is in twilight',
    tr: 'Alacakaranlıkta gökyüzünün parlaklığı',
  },
  url: 'https://arxiv.org/abs/astro-ph/0604128',
};

export const ORBITAL_ELEMENTS: Source = {
  title: 'CelesTrak',
  contribution: { en: 'The orbit of the satellite', tr: 'Uydunun yörüngesi' },
  url: 'https://celestrak.org/',
};

export const JOVIAN_SATELLITE_FACT_SHEET: Source = {
  title: 'NASA Jovian Satellite Fact Sheet',
  contribution: {
    en: 'The size, reflectivity and orbit of Jupiter’s moons',
    tr: 'Jüpiter uydularının boyutu, yansıtıcılığı ve yörüngesi',
  },
  url: 'https://nssdc.gsfc.nasa.gov/planetary/factsheet/joviansatfact.html',
};

import type { Source } from '../figure';

export const NASA_SOLAR_SYSTEM: Source = {
  title: 'NASA Science: Solar System',
  contribution: {
    en: 'Facts about the Sun, the Moon and the planets',
    tr: 'Güneş, Ay ve gezegenler hakkında bilgiler',
  },
  url: 'https://science.nasa.gov/solar-system/',
};

export const NASA_MISSIONS: Source = {
  title: 'NASA Science: Missions',
  contribution: {
    en: 'Facts about spacecraft and what they found',
    tr: 'Uzay araçları ve keşifleri hakkında bilgiler',
  },
  url: 'https://science.nasa.gov/science-missions/',
};

export const KALER_STARS: Source = {
  title: 'Jim Kaler, Stars (University of Illinois)',
  contribution: {
    en: 'Facts about the bright stars and their names',
    tr: 'Parlak yıldızlar ve adları hakkında bilgiler',
  },
  url: 'http://stars.astro.illinois.edu/sow/sowlist.html',
};

export const RIDPATH_STAR_TALES: Source = {
  title: 'Ian Ridpath, Star Tales',
  contribution: {
    en: 'The history and myths of the constellations',
    tr: 'Takımyıldızların tarihi ve söylenceleri',
  },
  url: 'https://www.ianridpath.com/startales/contents.html',
};

export const SEDS_MESSIER: Source = {
  title: 'SEDS Messier Database',
  contribution: {
    en: 'Facts about clusters, nebulae and galaxies',
    tr: 'Kümeler, bulutsular ve gökadalar hakkında bilgiler',
  },
  url: 'http://www.messier.seds.org/',
};

export const EVENT_HORIZON_TELESCOPE: Source = {
  title: 'Event Horizon Telescope Collaboration',
  contribution: {
    en: 'The pictures and masses of black holes',
    tr: 'Kara deliklerin görüntüleri ve kütleleri',
  },
  url: 'https://eventhorizontelescope.org/',
};

export const AAVSO: Source = {
  title: 'American Association of Variable Star Observers',
  contribution: {
    en: 'The record of stars that change in brightness',
    tr: 'Parlaklığı değişen yıldızların kayıtları',
  },
  url: 'https://www.aavso.org/',
};

export const FAA_LIGHTS: Source = {
  title: 'US Federal Aviation Regulations, 14 CFR 25.1385',
  contribution: { en: 'The lights that aircraft carry', tr: 'Uçakların taşıdığı ışıklar' },
  url: 'https://www.ecfr.gov/current/title-14/part-25/section-25.1385',
};

export const HIPPARCOS: Source = {
  title: 'ESA Hipparcos catalogue',
  contribution: {
    en: 'The positions, brightness and distances of the stars',
    tr: 'Yıldızların konumları, parlaklıkları ve uzaklıkları',
  },
  url: 'https://www.cosmos.esa.int/web/hipparcos',
};

export const IMO_CALENDAR: Source = {
  title: 'IMO Meteor Shower Calendar',
  contribution: {
    en: 'The dates, rates and speeds of meteor showers',
    tr: 'Göktaşı yağmurlarının tarihleri, sıklıkları ve hızları',
  },
  url: 'https://www.imo.net/resources/calendar/',
};

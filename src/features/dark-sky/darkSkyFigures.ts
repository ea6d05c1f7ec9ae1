import {
  type DarkArea,
  type DarkSiteCourse,
  estimateVisibleStarCount,
} from '../../astronomy/darkSky';
import { SCHAEFER_1990 } from '../../astronomy/figures/sources';
import type { SkyDarkness } from '../../astronomy/skyBrightness';
import type { TimeInterval } from '../../astronomy/twilight';
import { MINUTE_MS } from '../../astronomy/units';
import { HIPPARCOS } from '../../catalog/facts/factSources';
import type { Figure, Method, Source } from '../../catalog/figure';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';

const BLACK_MARBLE: Source = {
  title: 'NASA Black Marble 2012',
  contribution: {
    en: 'The Earth’s lights at night, seen from orbit',
    tr: 'Dünya’nın gece ışıklarının yörüngeden görünüşü',
  },
  url: 'https://earthobservatory.nasa.gov/features/NightLights',
};

const DARK_SKY_PLACES: Source = {
  title: 'DarkSky International',
  contribution: { en: 'The certified dark-sky places', tr: 'Belgeli karanlık gökyüzü alanları' },
  url: 'https://darksky.org/places',
};

const TURKISH_SITES: Source = {
  title: 'TÜBİTAK National Observatory, press reports and stargazers’ lists',
  contribution: { en: 'Observing sites in Türkiye', tr: 'Türkiye’deki gözlem yerleri' },
  url: 'https://tug.tubitak.gov.tr',
};

const NIGHT_LIGHTS_CAVEAT = {
  en: 'The satellite picture is from 2012 and many places are brighter now. It shows neither roads nor private land.',
  tr: 'Uydu görüntüsü 2012’den; pek çok yer artık daha aydınlık. Yolları ve özel mülkleri göstermez.',
};

const AREA_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The nearest 20 km square of land with almost no light in or around it, on a satellite picture of the night.',
    tr: 'Gece çekilmiş uydu görüntüsünde, içinde ve çevresinde neredeyse hiç ışık olmayan en yakın 20 km’lik kara parçası.',
  },
  certainty: { en: 'A rough guide', tr: 'Kaba bir kılavuz' },
  caveat: NIGHT_LIGHTS_CAVEAT,
  sources: [BLACK_MARBLE],
};

const CERTIFIED_SITE_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The shortest line over the globe from you to a point in or near the site.',
    tr: 'Senden alanın içindeki ya da yakınındaki bir noktaya, yerküre üzerindeki en kısa çizgi.',
  },
  certainty: { en: 'Within the size of the site', tr: 'Alanın büyüklüğü kadar şaşabilir' },
  caveat: {
    en: 'The road is longer, and the point is not an entrance.',
    tr: 'Yol daha uzundur; nokta bir giriş kapısı değildir.',
  },
  sources: [DARK_SKY_PLACES],
};

const UNCERTIFIED_SITE_METHOD: Method = {
  ...CERTIFIED_SITE_METHOD,
  provenance: 'estimated',
  certainty: { en: 'The position is approximate', tr: 'Konum yaklaşıktır' },
  sources: [TURKISH_SITES],
};

const STAR_COUNT_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The catalogue’s stars that are above the horizon and bright enough to show against that sky, on an average clear night with no Moon.',
    tr: 'Ortalama, açık ve aysız bir gecede ufkun üzerinde olan ve o gökyüzünde seçilecek kadar parlak katalog yıldızları.',
  },
  certainty: { en: 'Within a factor of two', tr: 'Yarısı ile iki katı arasında' },
  caveat: NIGHT_LIGHTS_CAVEAT,
  sources: [BLACK_MARBLE, HIPPARCOS, SCHAEFER_1990],
};

const MOONLESS_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'The time during which the Sun is more than 12° below the horizon and the Moon is not up.',
    tr: 'Güneş’in ufkun 12°’den fazla altında olduğu ve Ay’ın gökyüzünde olmadığı süre.',
  },
  certainty: { en: 'Within a few minutes', tr: 'Hata payı birkaç dakika' },
  sources: [ASTRONOMY_ENGINE],
};

function selectCourseMethod(destination: DarkArea | DarkSiteCourse): Method {
  if (!('designation' in destination)) return AREA_METHOD;
  const isCertified = !['observatory', 'uncertified'].includes(destination.designation);
  return isCertified ? CERTIFIED_SITE_METHOD : UNCERTIFIED_SITE_METHOD;
}

export function createCourseFigure(destination: DarkArea | DarkSiteCourse): Figure {
  const { distanceKm, bearingDeg } = destination;
  const bearingCaption = {
    en: 'bearing, clockwise from true north',
    tr: 'yön, gerçek kuzeyden saat yönünde',
  };
  return {
    unit: 'kilometers',
    value: distanceKm,
    fractionDigits: 0,
    caption: { en: 'from you, in a straight line', tr: 'senden kuş uçuşu uzaklık' },
    method: selectCourseMethod(destination),
    inputs: [{ unit: 'degrees', value: bearingDeg, caption: bearingCaption }],
  };
}

export function createStarCountFigure(skyDarkness: SkyDarkness): Figure {
  const starCount = estimateVisibleStarCount(skyDarkness);
  return {
    unit: 'count',
    value: starCount,
    range: [starCount / 2, starCount * 2],
    caption: {
      en: 'stars that your eyes can see at once',
      tr: 'gözünün aynı anda seçebileceği yıldız',
    },
    method: STAR_COUNT_METHOD,
  };
}

export function createStarGainFigure(here: SkyDarkness, there: SkyDarkness): Figure {
  return {
    unit: 'count',
    value: estimateVisibleStarCount(there) - estimateVisibleStarCount(here),
    caption: {
      en: 'more stars than under your own sky',
      tr: 'kendi göğündekinden daha fazla yıldız',
    },
    method: STAR_COUNT_METHOD,
  };
}

export function createMoonlessFigure({ startMs, endMs }: TimeInterval): Figure {
  return {
    unit: 'seconds',
    value: Math.round((endMs - startMs) / MINUTE_MS) * 60,
    caption: { en: 'of darkness with no Moon', tr: 'aysız karanlık' },
    method: MOONLESS_METHOD,
    objectId: 'moon',
  };
}

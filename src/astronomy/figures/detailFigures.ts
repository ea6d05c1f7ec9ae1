import type { Figure, Method } from '../../catalog/figure';
import type { DeepSkyObject, GalileanMoonObject, MeteorShower } from '../../catalog/skyObject';
import { computeSaturnRingTiltDeg } from '../appearance';
import { findNextShowerPeakMs } from '../meteors';
import { DAY_MS, SPEED_OF_LIGHT_KM_PER_S } from '../units';

import { GEOMETRY_METHOD } from './positionFigures';
import { DEEP_SKY_CATALOGS, JOVIAN_SATELLITE_FACT_SHEET } from './sources';
import { SHOWER_METHOD } from './tonightFigures';

const APPARENT_SIZE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'Its longest extent on photographs. For comparison, the full Moon is half a degree across.',
    tr: 'Fotoğraflardaki en uzun açıklığı. Karşılaştırmak gerekirse dolunay yarım derece genişliğindedir.',
  },
  certainty: { en: 'It has no sharp edge', tr: 'Keskin bir kenarı yok' },
  caveat: {
    en: 'The eye sees only its brighter middle.',
    tr: 'Göz yalnızca daha parlak olan ortasını görür.',
  },
  sources: [DEEP_SKY_CATALOGS],
};

const ORBITAL_PERIOD_METHOD: Method = {
  provenance: 'measured',
  description: {
    en: 'Its eclipses in Jupiter’s shadow have been timed for four centuries.',
    tr: 'Jüpiter’in gölgesindeki tutulmalarının zamanı dört yüzyıldır ölçülüyor.',
  },
  certainty: { en: 'To the last digit shown', tr: 'Gösterilen son basamağa kadar' },
  sources: [JOVIAN_SATELLITE_FACT_SHEET],
};

export function createOrbitalPeriodFigure(moon: GalileanMoonObject): Figure {
  return {
    unit: 'count',
    value: moon.orbitalPeriodDays,
    fractionDigits: 1,
    caption: { en: 'days to circle Jupiter', tr: 'günde Jüpiter’in çevresini dolanır' },
    method: ORBITAL_PERIOD_METHOD,
    objectId: moon.id,
  };
}

export function createRingTiltFigure(timeMs: number): Figure {
  return {
    unit: 'degrees',
    value: Math.abs(computeSaturnRingTiltDeg(timeMs)),
    fractionDigits: 1,
    caption: {
      en: 'the tilt of Saturn’s rings toward you',
      tr: 'Satürn’ün halkalarının sana doğru eğimi',
    },
    method: GEOMETRY_METHOD,
    objectId: 'saturn',
  };
}

/** The time that light takes to cross `distance`, a figure in kilometres. */
export function createLightTimeFigure(distance: Figure): Figure {
  return {
    unit: 'seconds',
    value: distance.value / SPEED_OF_LIGHT_KM_PER_S,
    caption: {
      en: 'for light to travel from there to you',
      tr: 'ışığın oradan sana ulaşma süresi',
    },
    method: distance.method,
    inputs: [{ unit: 'kilometers', value: distance.value, caption: distance.caption }],
    objectId: distance.objectId,
  };
}

export function createApparentSizeFigure(object: DeepSkyObject): Figure {
  const sizeDeg = object.majorAxisArcmin / 60;
  return {
    unit: 'degrees',
    value: sizeDeg,
    fractionDigits: sizeDeg < 0.1 ? 2 : 1,
    caption: { en: 'across, on the sky', tr: 'gökyüzünde kapladığı genişlik' },
    method: APPARENT_SIZE_METHOD,
    objectId: object.id,
  };
}

/** A peak counts as the next one until a day after it. */
export function createShowerPeakFigure(
  shower: MeteorShower,
  timeMs: number,
  timeZone: string,
): Figure {
  return {
    unit: 'date',
    value: findNextShowerPeakMs(shower, timeMs - DAY_MS),
    timeZone,
    caption: {
      en: 'when the shower is expected to peak',
      tr: 'yağmurun zirveye ulaşması beklenen gün',
    },
    method: SHOWER_METHOD,
    objectId: shower.id,
  };
}

export function createPeakRateFigure(shower: MeteorShower): Figure {
  return {
    unit: 'count',
    value: shower.peakZhr,
    caption: {
      en: 'meteors an hour at the peak, with the radiant overhead in a fully dark sky',
      tr: 'zirvede, saçılma noktası tepede ve gök tam karanlıkken saatlik göktaşı sayısı',
    },
    method: SHOWER_METHOD,
    objectId: shower.id,
  };
}

import type { EclipseEvent, PlanetEvent, ShowerEvent } from '../../astronomy/events/skyEvent';
import { createMagnitudeFigure } from '../../astronomy/figures/brightnessFigures';
import { createDistanceFigure } from '../../astronomy/figures/distanceFigures';
import { GEOMETRY_METHOD } from '../../astronomy/figures/positionFigures';
import { KRISCIUNAS_1991, SCHAEFER_1990 } from '../../astronomy/figures/sources';
import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { Observer } from '../../astronomy/observer';
import { IMO_CALENDAR } from '../../catalog/facts/factSources';
import type { Figure, Method } from '../../catalog/figure';
import { getSkyObject } from '../../catalog/objects';
import { ASTRONOMY_ENGINE } from '../../catalog/sources';

const ECLIPSE_METHOD: Method = {
  provenance: 'computed',
  description: {
    en: 'Your phone follows the discs of the Sun, the Moon and Earth’s shadow, second by second, as seen from where you are.',
    tr: 'Telefonun Güneş’in, Ay’ın ve Dünya’nın gölgesinin disklerini, bulunduğun yerden göründükleri gibi saniye saniye izler.',
  },
  certainty: { en: 'Within a minute and one per cent', tr: 'Hata payı bir dakika ve %1' },
  caveat: {
    en: 'Near the edge of the Moon’s shadow, a few kilometres decide between total and partial.',
    tr: 'Ay gölgesinin kenarına yakın yerlerde tam ile parçalı arasındaki farkı birkaç kilometre belirler.',
  },
  sources: [ASTRONOMY_ENGINE],
};

const SHOWER_RATE_METHOD: Method = {
  provenance: 'estimated',
  description: {
    en: 'The shower’s usual strength, reduced for the height of its radiant, for moonlight and for the glow of your sky.',
    tr: 'Yağmurun olağan yoğunluğu; saçılma noktasının yüksekliğine, ay ışığına ve gökyüzünün parlaklığına göre azaltılır.',
  },
  certainty: { en: 'Within a factor of two', tr: 'Yarısı ile iki katı arasında' },
  caveat: {
    en: 'Showers vary from year to year, and clouds are not counted.',
    tr: 'Yağmurlar yıldan yıla değişir; bulutlar hesaba katılmaz.',
  },
  sources: [IMO_CALENDAR, SCHAEFER_1990, KRISCIUNAS_1991],
};

const COVERAGE_CAPTIONS = {
  moon: { en: 'of the Sun’s disc is covered', tr: 'Güneş diskinin örtülen bölümü' },
  umbra: { en: 'of the Moon is in Earth’s shadow', tr: 'Ay’ın Dünya’nın gölgesindeki bölümü' },
  penumbra: { en: 'of the Moon is in the faint outer shadow', tr: 'Ay’ın yarı gölgedeki bölümü' },
};

export function createCoverageFigure({ local, viewing }: EclipseEvent): Figure {
  const { obscuration } = local.bestPhase;
  return {
    unit: 'fraction',
    // Rounding must not promise totality, during which alone the Sun is safe to look at.
    value: obscuration < 1 ? Math.min(obscuration, 0.99) : 1,
    caption: COVERAGE_CAPTIONS[local.occulter],
    method: ECLIPSE_METHOD,
    objectId: viewing.objectId,
  };
}

export function createContactFigure(timeMs: number, timeZone: string): Figure {
  const caption = {
    en: 'local time of this stage of the eclipse',
    tr: 'tutulmanın bu evresinin yerel saati',
  };
  return { unit: 'time', value: timeMs, timeZone, caption, method: ECLIPSE_METHOD };
}

/** The length of totality or of the ring. Null for a partial eclipse. */
export function createCentralDurationFigure({ local }: EclipseEvent): Figure | null {
  const [begin, end] = local.contacts.filter(({ name }) => name.startsWith('central'));
  if (!begin || !end) return null;
  const durationSeconds = (end.timeMs - begin.timeMs) / 1000;
  const precisionSeconds = local.occulter === 'moon' ? 5 : 60;
  return {
    unit: 'seconds',
    value: Math.max(1, Math.round(durationSeconds / precisionSeconds)) * precisionSeconds,
    caption: { en: 'the length of the central stage', tr: 'orta evrenin süresi' },
    method: ECLIPSE_METHOD,
  };
}

export function createRateFigure(event: ShowerEvent, sky: 'own' | 'dark'): Figure {
  const rate = sky === 'own' ? event.bestRate : event.darkSiteRate;
  return {
    unit: 'count',
    value: rate,
    fractionDigits: rate < 1 ? 1 : 0,
    range: [rate / 2, rate * 2],
    caption:
      sky === 'own'
        ? {
            en: 'meteors an hour at best, under your sky',
            tr: 'senin göğünde en yüksek saatlik göktaşı sayısı',
          }
        : {
            en: 'meteors an hour at best, at a dark site',
            tr: 'karanlık bir yerde en yüksek saatlik göktaşı sayısı',
          },
    method: SHOWER_RATE_METHOD,
    objectId: event.showerId,
  };
}

export function createSeparationFigure({ kind, separationDeg, viewing }: PlanetEvent): Figure {
  const isPair = kind === 'conjunction';
  return {
    unit: 'degrees',
    value: separationDeg,
    fractionDigits: isPair ? 1 : 0,
    caption: isPair
      ? {
          en: 'between the two planets; the full Moon is 0.5° wide',
          tr: 'iki gezegenin arası; dolunay 0,5° genişliğindedir',
        }
      : { en: 'between the planet and the Sun', tr: 'gezegen ile Güneş’in arası' },
    method: GEOMETRY_METHOD,
    objectId: viewing.objectId,
  };
}

export function createPlanetMagnitudeFigure({ viewing }: PlanetEvent, observer: Observer): Figure {
  const planet = getSkyObject(viewing.objectId)!;
  return createMagnitudeFigure(planet, computeObjectPosition(planet, viewing.timeMs, observer))!;
}

export function createPlanetDistanceFigure({ viewing }: PlanetEvent, observer: Observer): Figure {
  const planet = getSkyObject(viewing.objectId)!;
  return createDistanceFigure(planet, computeObjectPosition(planet, viewing.timeMs, observer))!;
}

import { YEAR_MS } from '../../astronomy/units';
import { formatSignificant } from '../../text/formatNumber';
import type { LocalizedText } from '../../text/language';
import type { MeteorShower, SkyObject, Star } from '../skyObject';
import { getStar } from '../stars';

import type { Fact } from './fact';
import { HIPPARCOS, IMO_CALENDAR, SEDS_MESSIER } from './factSources';

const SUN_ABSOLUTE_MAGNITUDE = 4.83;
const LIGHT_YEARS_AT_TEN_PARSECS = 32.6156;
/** Beyond this distance, interstellar dust spoils a luminosity derived from brightness alone. */
const MAX_UNREDDENED_DISTANCE_LY = 400;
/** Beyond this parallax error the star may be half as far again, so only a lower bound is given. */
const MAX_TRAVEL_TIME_RELATIVE_ERROR = 1 / 3;

/** `value` to two significant digits. */
function formatEstimate(value: number): LocalizedText {
  return { en: formatSignificant(value, 'en', 2), tr: formatSignificant(value, 'tr', 2) };
}

function describeTravelTime(distanceLy: number): LocalizedText {
  const years = formatEstimate(distanceLy);
  return {
    en: `This light travelled for roughly ${years.en} years to reach you.`,
    tr: `Bu ışık sana ulaşmak için yaklaşık ${years.tr} yıl yol aldı.`,
  };
}

function describeMinimumTravelTime(minimumDistanceLy: number): LocalizedText {
  const years = formatEstimate(minimumDistanceLy);
  return {
    en: `This light probably travelled for over ${years.en} years to reach you.`,
    tr: `Bu ışık sana ulaşmak için büyük olasılıkla ${years.tr} yıldan uzun süre yol aldı.`,
  };
}

/** Names the year of departure only as precisely as the parallax error allows. */
function describeStarlight(star: Star, distanceLy: number, timeMs: number): LocalizedText {
  const relativeError = (star.parallaxErrorMas ?? NaN) / (star.parallaxMas ?? NaN);
  if (relativeError > MAX_TRAVEL_TIME_RELATIVE_ERROR)
    return describeMinimumTravelTime(distanceLy / (1 + relativeError));
  const errorYears = distanceLy * relativeError;
  if (star.distanceProvenance !== 'measured' || errorYears > 10)
    return describeTravelTime(distanceLy);
  const departureYear = new Date(timeMs - distanceLy * YEAR_MS).getUTCFullYear();
  if (errorYears <= 0.5) {
    return {
      en: `This light left the star in ${departureYear}.`,
      tr: `Bu ışık yıldızdan ${departureYear} yılında yola çıktı.`,
    };
  }
  const decade = Math.round(departureYear / 10) * 10;
  return {
    en: `This light left the star around ${decade}.`,
    tr: `Bu ışık yıldızdan ${decade} dolaylarında yola çıktı.`,
  };
}

function describeLuminosity({
  magnitude,
  distanceLy,
  distanceProvenance,
}: Star): LocalizedText | undefined {
  if (!distanceLy || distanceProvenance !== 'measured' || distanceLy > MAX_UNREDDENED_DISTANCE_LY)
    return undefined;
  const absoluteMagnitude = magnitude - 5 * Math.log10(distanceLy / LIGHT_YEARS_AT_TEN_PARSECS);
  const solarLuminosities = 10 ** (0.4 * (SUN_ABSOLUTE_MAGNITUDE - absoluteMagnitude));
  if (solarLuminosities < 2) return undefined;
  const ratio = formatEstimate(solarLuminosities);
  return {
    en: `Side by side with the Sun, it would look about ${ratio.en} times as bright.`,
    tr: `Güneş’le yan yana dursaydı onun yaklaşık ${ratio.tr} katı parlak görünürdü.`,
  };
}

function describeStar(star: Star, timeMs: number): Record<string, LocalizedText | undefined> {
  if (star.distanceLy === undefined) {
    return {
      light: {
        en: 'The Hipparcos satellite charted this star, but could not pin down how far away it is.',
        tr: 'Hipparcos uydusu bu yıldızı haritaladı, ama uzaklığını belirleyemedi.',
      },
    };
  }
  return {
    light: describeStarlight(star, star.distanceLy, timeMs),
    luminosity: describeLuminosity(star),
  };
}

function describeShower({
  speedKmPerSec,
  parentBody,
}: MeteorShower): Record<string, LocalizedText | undefined> {
  return {
    parent: parentBody
      ? {
          en: `These meteors are specks of dust from ${parentBody}, burning up high above you.`,
          tr: `Bu göktaşları, ${parentBody} adlı cisimden kopup yükseklerde yanan toz taneleridir.`,
        }
      : undefined,
    speed: {
      en: `Its meteors hit the air at about ${speedKmPerSec} kilometres a second.`,
      tr: `Göktaşları atmosfere saniyede yaklaşık ${speedKmPerSec} kilometre hızla girer.`,
    },
  };
}

/** Facts that follow from the catalogue figures of `object`, as seen at `timeMs`. */
export function deriveFacts(object: SkyObject, timeMs: number): Fact[] {
  const createFacts = (
    source: Fact['source'],
    texts: Record<string, LocalizedText | undefined>,
  ): Fact[] =>
    Object.entries(texts).flatMap(([topic, text]) =>
      text ? { id: `${object.id}.derived-${topic}`, text, source } : [],
    );

  switch (object.kind) {
    case 'star':
      return createFacts(HIPPARCOS, describeStar(object, timeMs));
    case 'shower':
      return createFacts(IMO_CALENDAR, describeShower(object));
    case 'deepSky':
      return createFacts(SEDS_MESSIER, {
        light: object.distanceLy
          ? describeTravelTime(object.distanceLy)
          : {
              en: 'These stars only look like neighbours: they lie at very different distances.',
              tr: 'Bu yıldızlar yalnızca komşu gibi görünür: uzaklıkları birbirinden çok farklıdır.',
            },
      });
    case 'asterism': {
      const { name } = getStar(Math.min(...object.segmentStarIndexes));
      return createFacts(HIPPARCOS, {
        brightest: {
          en: `The brightest star of this pattern is ${name.en}.`,
          tr: `Bu desenin en parlak yıldızı: ${name.tr}.`,
        },
      });
    }
    default:
      return [];
  }
}

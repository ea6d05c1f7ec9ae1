import { METERS_PER_FOOT } from '../astronomy/units';
import type { Quantity } from '../catalog/figure';

import { formatDate, formatTime } from './formatDateTime';
import { formatNumber, formatSignificant } from './formatNumber';
import type { Language } from './language';

export type UnitSystem = 'metric' | 'imperial';

const KILOMETERS_PER_MILE = 1.609344;

const UNIT_NAMES = {
  lightYear: { en: 'light-year', tr: 'ışık yılı' },
  lightYears: { en: 'light-years', tr: 'ışık yılı' },
  miles: { en: 'mi', tr: 'mil' },
  kilometersPerHour: { en: 'km/h', tr: 'km/sa' },
  milesPerHour: { en: 'mph', tr: 'mil/sa' },
  seconds: { en: 's', tr: 'sn' },
  minutes: { en: 'min', tr: 'dk' },
  hours: { en: 'h', tr: 'sa' },
};

export function formatQuantity(quantity: Quantity, language: Language, units: UnitSystem): string {
  if ('timeZone' in quantity) {
    return quantity.unit === 'time'
      ? formatTime(quantity.value, quantity.timeZone)
      : formatDate(quantity.value, quantity.timeZone, language);
  }

  const { unit, value, fractionDigits } = quantity;
  const formatFixed = (amount: number, defaultDigits: number) =>
    formatNumber(amount, language, fractionDigits ?? defaultDigits);
  const formatRounded = (amount: number, significantDigits: number) =>
    fractionDigits === undefined
      ? formatSignificant(amount, language, significantDigits)
      : formatNumber(amount, language, fractionDigits);
  const isMetric = units === 'metric';

  switch (unit) {
    case 'count':
      return formatRounded(value, 2);
    case 'degrees':
      return `${formatFixed(value, 0)}°`;
    case 'fraction': {
      const percent = formatFixed(value * 100, 0);
      return language === 'tr' ? `%${percent}` : `${percent}%`;
    }
    case 'kilometers':
      return isMetric
        ? `${formatRounded(value, 3)} km`
        : `${formatRounded(value / KILOMETERS_PER_MILE, 3)} ${UNIT_NAMES.miles[language]}`;
    case 'kilometersPerHour':
      return isMetric
        ? `${formatRounded(value, 3)} ${UNIT_NAMES.kilometersPerHour[language]}`
        : `${formatRounded(value / KILOMETERS_PER_MILE, 3)} ${UNIT_NAMES.milesPerHour[language]}`;
    case 'lightYears': {
      const amount = formatRounded(value, 2);
      return `${amount} ${UNIT_NAMES[amount === '1' ? 'lightYear' : 'lightYears'][language]}`;
    }
    case 'magnitude':
      return formatFixed(value, 1);
    case 'meters':
      return isMetric
        ? `${formatRounded(value, 3)} m`
        : `${formatRounded(value / METERS_PER_FOOT, 3)} ft`;
    case 'ratio':
      return formatFixed(value, 2);
    case 'seconds':
      return formatDuration(value, language);
    case 'squareCentimeters':
      return `${formatRounded(value, 3)} cm²`;
  }
}

/** The two largest units that are not zero: "45 s", "4 min 12 s", "23 h 58 min". */
export function formatDuration(durationSeconds: number, language: Language): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = { amount: Math.floor(totalSeconds / 3600), name: UNIT_NAMES.hours };
  const minutes = { amount: Math.floor(totalSeconds / 60) % 60, name: UNIT_NAMES.minutes };
  const seconds = { amount: totalSeconds % 60, name: UNIT_NAMES.seconds };
  const parts = (hours.amount > 0 ? [hours, minutes] : [minutes, seconds]).filter(
    ({ amount }) => amount > 0,
  );
  return (parts.length > 0 ? parts : [seconds])
    .map(({ amount, name }) => `${formatNumber(amount, language)} ${name[language]}`)
    .join(' ');
}

import { formatDate } from './formatDateTime';
import { formatDuration, formatQuantity } from './formatQuantity';

test.each([
  [{ unit: 'count', value: 384_845 }, 'en', '380,000'],
  [{ unit: 'count', value: 3_848_450 }, 'tr', '3,8 milyon'],
  [{ unit: 'count', value: 999_999 }, 'en', '1 million'],
  [{ unit: 'kilometers', value: 1.3291e9 }, 'en', '1.33 billion km'],
  [{ unit: 'lightYears', value: 1.02 }, 'en', '1 light-year'],
  [{ unit: 'lightYears', value: 8.601 }, 'tr', '8,6 ışık yılı'],
  [{ unit: 'magnitude', value: -1.44 }, 'en', '−1.4'],
  [{ unit: 'magnitude', value: -0.01 }, 'en', '0.0'],
  [{ unit: 'fraction', value: 0.562 }, 'tr', '%56'],
  [{ unit: 'degrees', value: 11.74, fractionDigits: 1 }, 'en', '11.7°'],
] as const)('formats %j in %s as %s', (quantity, language, expected) => {
  expect(formatQuantity(quantity, language, 'metric')).toBe(expected);
});

test('converts kilometres to miles in imperial units', () => {
  expect(formatQuantity({ unit: 'kilometers', value: 384_400 }, 'en', 'imperial')).toBe(
    '239,000 mi',
  );
});

test('shows a time in the zone as it was on that date', () => {
  const quantity = { unit: 'time', value: Date.UTC(1990, 0, 15, 20), timeZone: 'Europe/Istanbul' };
  expect(formatQuantity(quantity, 'en', 'metric')).toBe('22:00');
});

test('takes the date from the zone, not from UTC', () => {
  expect(formatDate(Date.UTC(2027, 6, 3, 21), 'Europe/Istanbul', 'tr', 'long')).toBe(
    '4 Temmuz 2027',
  );
});

test.each([
  [0, '0 s'],
  [252, '4 min 12 s'],
  [86_290, '23 h 58 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds, 'en')).toBe(expected);
});

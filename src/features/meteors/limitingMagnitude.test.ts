import fc from 'fast-check';

import { formatNumber } from '../../text/formatNumber';

import { parseLimitingMagnitude, stepLimitingMagnitude } from './limitingMagnitude';

test.each([
  ['5,5', 5.5],
  ['5.5', 5.5],
  [' 6 ', 6],
  ['1', 1],
  ['7,5', 7.5],
  ['5.84', 5.8],
])('reads "%s" as %d', (text, expected) => {
  expect(parseLimitingMagnitude(text)).toBe(expected);
});

test.each(['', '0,9', '7.51', '55', '-5', '5,5,5', '5e0', '0x5', 'five'])(
  'rejects "%s"',
  (text) => {
    expect(parseLimitingMagnitude(text)).toBeNull();
  },
);

test('reads back every value as either language shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 75 }),
      fc.constantFrom('en', 'tr'),
      (tenths, language) => {
        expect(parseLimitingMagnitude(formatNumber(tenths / 10, language, 1))).toBe(tenths / 10);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [5.7, 1, 5.8],
  [7.5, 1, 7.5],
  [1, -1, 1],
  [null, 1, 5],
])('steps %s by %i to %d', (value, direction, expected) => {
  expect(stepLimitingMagnitude(value, direction)).toBe(expected);
});

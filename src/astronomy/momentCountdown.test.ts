import { splitCountdown } from './momentCountdown';

test.each([
  [1, '0 minutes 1 seconds'],
  [768_000, '12 minutes 48 seconds'],
  [3_599_001, '1 hours 0 minutes'],
  [2 * 86_400_000 + 59_000, '2 days 0 hours'],
  [-5000, '0 minutes 0 seconds'],
])('splits %i ms into %s', (remainingMs, expectedParts) => {
  expect(
    splitCountdown(remainingMs)
      .map(({ amount, unit }) => `${amount} ${unit}`)
      .join(' '),
  ).toBe(expectedParts);
});

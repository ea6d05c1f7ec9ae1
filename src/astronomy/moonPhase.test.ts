import { getMoonPhaseName } from './moonPhase';

test.each([
  ['2027-08-02T10:00Z', 'new'],
  ['2027-08-05T10:00Z', 'waxingCrescent'],
  ['2027-01-18T19:00Z', 'waxingGibbous'],
  ['2028-12-31T17:00Z', 'full'],
  ['2027-07-30T10:00Z', 'waningCrescent'],
])('names the phase at %s as %s', (time, expected) => {
  expect(getMoonPhaseName(Date.parse(time))).toBe(expected);
});

import { addLocalDays, clampToSupportedYears, findScrubberRange } from './scrubberRange';

test('keeps the small hours in the night that began the day before', () => {
  expect(findScrubberRange(Date.parse('2027-01-16T02:00+03:00'), 'Europe/Istanbul')).toEqual({
    startMs: Date.parse('2027-01-15T12:00+03:00'),
    endMs: Date.parse('2027-01-16T12:00+03:00'),
  });
});

test('keeps the clock time across a change to summer time', () => {
  expect(addLocalDays(Date.parse('2027-03-27T22:00Z'), 1, 'Europe/London')).toBe(
    Date.parse('2027-03-28T22:00+01:00'),
  );
});

test('stops at the last local minute of 2100', () => {
  expect(clampToSupportedYears(Date.parse('2101-01-01T12:00Z'), 'Europe/Istanbul')).toBe(
    Date.parse('2100-12-31T23:59+03:00'),
  );
});

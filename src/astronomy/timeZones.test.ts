import fc from 'fast-check';

import { countLocalDays, getLocalParts, isKnownTimeZone, resolveLocalTime } from './timeZones';

test('resolves 22:00 in Istanbul on 1990-01-15 to 20:00 UTC', () => {
  expect(
    resolveLocalTime({ year: 1990, month: 1, day: 15, hour: 22, minute: 0 }, 'Europe/Istanbul'),
  ).toEqual({
    kind: 'unique',
    timeMs: Date.parse('1990-01-15T20:00Z'),
  });
});

test('reports a reading that daylight saving skipped as a gap', () => {
  const local = { year: 2027, month: 3, day: 28, hour: 2, minute: 30 };
  expect(resolveLocalTime(local, 'Europe/Berlin').kind).toBe('gap');
});

test('gives both instants of a repeated reading, the earlier first', () => {
  expect(
    resolveLocalTime({ year: 2027, month: 10, day: 31, hour: 2, minute: 30 }, 'Europe/Berlin'),
  ).toEqual({
    kind: 'overlap',
    timeMs: Date.parse('2027-10-31T00:30Z'),
    alternativeTimeMs: Date.parse('2027-10-31T01:30Z'),
  });
});

test('gives the local date and weekday across the date line', () => {
  expect(getLocalParts(Date.parse('2027-01-15T12:00Z'), 'Pacific/Kiritimati')).toMatchObject({
    day: 16,
    hour: 2,
    weekday: 6,
  });
});

test('resolves the local reading of any instant back to that instant', () => {
  const seconds = fc.integer({ min: Date.UTC(1900, 0) / 1000, max: Date.UTC(2101, 0) / 1000 });
  const zones = fc.constantFrom(
    'Europe/Istanbul',
    'Pacific/Apia',
    'Australia/Lord_Howe',
    'America/St_Johns',
  );
  fc.assert(
    fc.property(seconds, zones, (timeS, timeZone) => {
      const resolved = resolveLocalTime(getLocalParts(timeS * 1000, timeZone), timeZone);
      expect([resolved.timeMs, resolved.alternativeTimeMs]).toContain(timeS * 1000);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('recognises only IANA zone names', () => {
  expect(['Europe/Istanbul', 'Mars/Olympus', 'constructor'].map(isKnownTimeZone)).toEqual([
    true,
    false,
    false,
  ]);
});

test('names an unknown zone in its error', () => {
  expect(() => getLocalParts(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test.each([
  [
    'within one local day',
    '2027-01-15T00:10+03:00',
    '2027-01-15T23:50+03:00',
    'Europe/Istanbul',
    0,
  ],
  [
    'across local midnight',
    '2027-01-15T23:50+03:00',
    '2027-01-16T00:10+03:00',
    'Europe/Istanbul',
    1,
  ],
  [
    'backward over a 23-hour day',
    '2027-03-29T00:10+02:00',
    '2027-03-27T23:50+01:00',
    'Europe/Berlin',
    -2,
  ],
])('counts the local days %s', (_name, from, to, timeZone, expected) => {
  expect(countLocalDays(Date.parse(from), Date.parse(to), timeZone)).toBe(expected);
});

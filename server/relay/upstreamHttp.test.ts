import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../src/astronomy/units';

import { readSuccessBody, zonelessUtcSchema } from './upstreamHttp';

const OPTIONS = { seed: 1, numRuns: 2000 };
const NOW_MS = Date.parse('2027-01-15T19:00:00Z');

function readBackOffMs(retryAfter) {
  try {
    return readSuccessBody({ status: 429, headers: { 'retry-after': retryAfter } }, NOW_MS);
  } catch (error) {
    return error.backOffMs;
  }
}

test('any Retry-After gives a back-off from a minute to a day', () => {
  const values = fc.oneof(
    fc.string(),
    fc.bigInt().map(String),
    fc.date().map((date) => date.toUTCString()),
  );
  const property = fc.property(values, (retryAfter) => {
    expect(readBackOffMs(retryAfter)).toBeGreaterThanOrEqual(MINUTE_MS);
    expect(readBackOffMs(retryAfter)).toBeLessThanOrEqual(DAY_MS);
  });
  fc.assert(property, OPTIONS);
});

test('reads a time as UTC with either separator, with or without its Z', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: Date.UTC(2100, 11, 31) }),
    fc.constantFrom('T', ' '),
    fc.constantFrom('Z', ''),
    (timeMs, separator, suffix) => {
      const text = new Date(timeMs).toISOString().replace('T', separator).replace('Z', suffix);
      expect(zonelessUtcSchema.parse(text)).toBe(timeMs);
    },
  );
  fc.assert(property, OPTIONS);
});

import { readReferenceTable } from '../../test/referenceTables';

import { resolveLocalTime } from './timeZones';

test.each(readReferenceTable('local-times').cases)('resolves $local in $time_zone', (row) => {
  const [year, month, day, hour, minute, second] = row.local.split(/[-T:]/).map(Number);
  expect(resolveLocalTime({ year, month, day, hour, minute, second }, row.time_zone)).toEqual({
    kind: row.kind,
    timeMs: Date.parse(row.utc),
    alternativeTimeMs: row.alternative_utc ? Date.parse(row.alternative_utc) : undefined,
  });
});

import { toObserver } from '../../test/observers';
import { readReferenceTable } from '../../test/referenceTables';

import {
  ASTRONOMICAL_TWILIGHT_DEG,
  CIVIL_TWILIGHT_DEG,
  findHorizonCrossing,
  findSunCrossing,
  NAUTICAL_TWILIGHT_DEG,
} from './twilight';
import { MINUTE_MS } from './units';

const SEARCHES = {
  sunset: findHorizonCrossing.bind(null, 'sun', 'setting'),
  sunrise: findHorizonCrossing.bind(null, 'sun', 'rising'),
  moonset: findHorizonCrossing.bind(null, 'moon', 'setting'),
  moonrise: findHorizonCrossing.bind(null, 'moon', 'rising'),
  civil_dusk: findSunCrossing.bind(null, CIVIL_TWILIGHT_DEG, 'setting'),
  civil_dawn: findSunCrossing.bind(null, CIVIL_TWILIGHT_DEG, 'rising'),
  nautical_dusk: findSunCrossing.bind(null, NAUTICAL_TWILIGHT_DEG, 'setting'),
  nautical_dawn: findSunCrossing.bind(null, NAUTICAL_TWILIGHT_DEG, 'rising'),
  astronomical_dusk: findSunCrossing.bind(null, ASTRONOMICAL_TWILIGHT_DEG, 'setting'),
  astronomical_dawn: findSunCrossing.bind(null, ASTRONOMICAL_TWILIGHT_DEG, 'rising'),
};

function findAll(search, startMs, endMs, observer) {
  const timeMs = startMs < endMs ? search({ startMs, endMs }, observer) : null;
  return timeMs === null ? [] : [timeMs, ...findAll(search, timeMs + MINUTE_MS, endMs, observer)];
}

describe.each(readReferenceTable('twilight').cases)('$town on $local_date', (row) => {
  test.each(Object.keys(SEARCHES))('finds every %s within 15 s', (event) => {
    const timesMs = findAll(
      SEARCHES[event],
      Date.parse(row.window_start),
      Date.parse(row.window_end),
      toObserver(row.observer),
    );
    expect(timesMs).toHaveLength(row.events[event].length);
    timesMs.forEach((timeMs, index) => {
      expect(Math.abs(timeMs - Date.parse(row.events[event][index]))).toBeLessThan(15_000);
    });
  });
});

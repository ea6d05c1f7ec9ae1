import { ISTANBUL, SOUTH_POLE, TROMSO } from '../../test/observers';

import { computeBodyState } from './bodies';
import { getAltitudeDeg } from './directions';
import { computeSkyFrame } from './frames';
import { forecastNights, selectMoonlessRun } from './moonlessNights';
import { runToCompletion } from './slices';

const forecast = (now, observer) => runToCompletion(forecastNights(Date.parse(now), observer));
const getDate = ({ noonMs }) => new Date(noonMs).toISOString().slice(0, 10);

test('finds the moonless nights around the new Moon', () => {
  expect(selectMoonlessRun(forecast('2027-01-15T19:00:00Z', ISTANBUL)).map(getDate)).toContain(
    '2027-02-06',
  );
});

test('starts with the night in progress', () => {
  expect(getDate(forecast('2027-01-16T01:00:00Z', ISTANBUL)[0])).toBe('2027-01-15');
});

test('starts with the coming night after dawn', () => {
  expect(getDate(forecast('2027-01-16T07:00:00Z', ISTANBUL)[0])).toBe('2027-01-16');
});

test('finds no moonless night under the midnight sun', () => {
  expect(selectMoonlessRun(forecast('2027-06-10T12:00:00Z', TROMSO))).toEqual([]);
});

test.each([ISTANBUL, TROMSO, SOUTH_POLE])(
  'has the Sun and the Moon down in each moonless interval at $latitudeDeg°',
  (observer) => {
    const now = observer.latitudeDeg > 0 ? '2027-12-10T12:00:00Z' : '2027-06-10T12:00:00Z';
    const intervals = forecast(now, observer).flatMap(({ moonless }) => moonless ?? []);
    expect(intervals.length).toBeGreaterThan(10);
    for (const { startMs, endMs } of intervals) {
      const frame = computeSkyFrame((startMs + endMs) / 2, observer);
      expect(getAltitudeDeg(computeBodyState('moon', frame).direction)).toBeLessThan(0);
      expect(getAltitudeDeg(computeBodyState('sun', frame).direction)).toBeLessThan(-12);
    }
  },
);

import fc from 'fast-check';

import { runToCompletion } from '../../astronomy/slices';
import { planTonight } from '../../astronomy/tonight/tonightPlan';
import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { formatTime } from '../../text/formatDateTime';

import { computeChartLayout, PLOT_BOTTOM, PLOT_LEFT, PLOT_TOP } from './chartLayout';

const duskMs = Date.parse('2027-01-15T15:30Z');
const track = [-20, 0, 25, 63, 30].map((altitudeDeg, index) => ({
  timeMs: duskMs + index * 3 * HOUR_MS,
  azimuthDeg: 180,
  altitudeDeg,
}));

function listTickLabels(nowMs) {
  return computeChartLayout(track, nowMs, 'Europe/Istanbul', 320).tickTimesMs.map((timeMs) =>
    formatTime(timeMs, 'Europe/Istanbul'),
  );
}

test('spans the plot from dusk to dawn and from the horizon to the peak', () => {
  const { getX, getY } = computeChartLayout(track, duskMs, 'Europe/Istanbul', 320);
  expect([getX(duskMs), Math.round(getX(duskMs + 12 * HOUR_MS)), getY(0), getY(63)]).toEqual([
    PLOT_LEFT,
    320,
    PLOT_BOTTOM,
    PLOT_TOP,
  ]);
});

test('labels even local hours', () => {
  expect(listTickLabels(duskMs - HOUR_MS)).toEqual([
    '20:00',
    '22:00',
    '00:00',
    '02:00',
    '04:00',
    '06:00',
  ]);
});

test('drops the hour that the label of now would cover', () => {
  expect(listTickLabels(Date.parse('2027-01-15T19:10Z'))).not.toContain('22:00');
});

test('gives finite coordinates for the plan of any place and time', () => {
  const inputs = fc.record({
    latitudeDeg: fc.constantFrom(-90, -67, -34, 0, 41, 60.5, 69.65, 84, 90),
    longitudeDeg: fc.constantFrom(-180, 29, 180),
    timeMs: fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 11, 30) }),
    minutesToDawn: fc.constantFrom(1, 11, 600),
  });
  fc.assert(
    fc.property(fc.noBias(inputs), ({ timeMs, minutesToDawn, ...coordinates }) => {
      const observer = { ...coordinates, elevationM: 0, timeZone: 'UTC' };
      const createPlan = (nowMs) =>
        runToCompletion(
          planTonight({
            nowMs,
            observer,
            skyDarkness: 'city',
            cloudForecast: null,
            stationPasses: [],
          }),
        );
      const nowMs = (createPlan(timeMs).night?.endMs ?? timeMs) - minutesToDawn * MINUTE_MS;
      const plan = createPlan(nowMs);
      fc.pre(plan.track?.length > 0);
      const { path, getX } = computeChartLayout(plan.track, nowMs, 'UTC', 320);
      expect(`${path} ${getX(plan.bestSight.peak.timeMs)}`).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 1, numRuns: 40 },
  );
});

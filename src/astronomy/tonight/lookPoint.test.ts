import { ISTANBUL } from '../../../test/observers';
import { runToCompletion } from '../slices';

import { findLookPoint } from './lookPoint';
import { planTonight } from './tonightPlan';

const observer = { ...ISTANBUL, timeZone: 'Europe/Istanbul' };

function planAt(time) {
  const nowMs = Date.parse(time);
  const plan = runToCompletion(
    planTonight({ nowMs, observer, skyDarkness: 'suburb', cloudForecast: null, stationPasses: [] }),
  );
  return { nowMs, plan, lookPoint: findLookPoint(plan, nowMs, observer) };
}

test('points at a planet now if it is up before its window', () => {
  const { nowMs, plan, lookPoint } = planAt('2027-01-15T19:00Z');
  expect(plan.bestSight.window.startMs).toBeGreaterThan(nowMs);
  expect(lookPoint.timeMs).toBe(nowMs);
});

test('points at the start of the window when asked by day', () => {
  const { plan, lookPoint } = planAt('2027-02-15T06:00Z');
  expect(lookPoint.timeMs).toBe(plan.bestSight.window.startMs);
});

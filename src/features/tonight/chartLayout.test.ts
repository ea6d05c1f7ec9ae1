import { HOUR_MS } from '../../astronomy/units';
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

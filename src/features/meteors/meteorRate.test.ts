import { createMeteorLog } from '../../../test/meteorLogs';

import { createRateFigure, listHourlyRates } from './meteorRate';

const meteors = [1, 1.5, 33, 37.5].map((minute) => ({ minute }));
const log = createMeteorLog({ minutes: 38, breaks: [[2, 32]], meteors });

test('charts the rate over watched time, without the break', () => {
  expect(listHourlyRates(log)).toEqual([60, 30, 0, 30]);
});

test('gives the hourly rate with the counting error as its range', () => {
  expect(createRateFigure(log)).toMatchObject({ value: 30, range: [15, 45] });
});

test('gives no rate for a session under a minute', () => {
  expect(createRateFigure(createMeteorLog({ minutes: 0.5 }))).toBeNull();
});

import { DAY_MS, YEAR_MS } from '../../astronomy/units';

import { createTravelFigure, listMilestones } from './messageProgress';

const SENT_AT_MS = Date.parse('2027-01-15T19:00Z');

test('a message covers one light-day in a day', () => {
  const figure = createTravelFigure(SENT_AT_MS, SENT_AT_MS + DAY_MS);
  expect(figure).toMatchObject({ unit: 'kilometers', value: expect.closeTo(25_902_068_371, -1) });
});

test('after a year the distance is given in light-years', () => {
  const figure = createTravelFigure(SENT_AT_MS, SENT_AT_MS + 2 * YEAR_MS);
  expect(figure).toMatchObject({ unit: 'lightYears', value: expect.closeTo(2) });
});

test('a clock set back before the message gives no negative distance', () => {
  expect(createTravelFigure(SENT_AT_MS, SENT_AT_MS - DAY_MS).value).toBe(0);
});

test('the milestones run in order from the Moon to Andromeda', () => {
  const milestones = listMilestones(SENT_AT_MS);
  const times = milestones.map(({ reachedAtMs }) => reachedAtMs);
  expect(milestones).toHaveLength(11);
  expect(times).toEqual([...times].sort((first, second) => first - second));
});

test.each([
  ['moon', 1200, 1400],
  ['sun', 490_000, 492_000],
  ['dso-M31', 2.4e6 * YEAR_MS, 2.7e6 * YEAR_MS],
])('%s is reached after its light time', (objectId, minimumMs, maximumMs) => {
  const { reachedAtMs } = listMilestones(SENT_AT_MS).find(
    (milestone) => milestone.objectId === objectId,
  );
  expect(reachedAtMs - SENT_AT_MS).toBeGreaterThan(minimumMs);
  expect(reachedAtMs - SENT_AT_MS).toBeLessThan(maximumMs);
});

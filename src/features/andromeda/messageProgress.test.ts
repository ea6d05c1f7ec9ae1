import { DAY_MS, YEAR_MS } from '../../astronomy/units';

import { computeTravelTime, createTravelFigure, listMilestones } from './messageProgress';

const SENT_AT_MS = Date.parse('2027-01-15T19:00Z');

const findMilestone = (objectId) =>
  listMilestones(SENT_AT_MS).find((milestone) => milestone.objectId === objectId);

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
  const times = milestones.map(({ lightTimeMs }) => lightTimeMs);
  expect(milestones).toHaveLength(11);
  expect(times).toEqual([...times].sort((first, second) => first - second));
});

test.each([
  ['moon', 1200, 1400],
  ['sun', 490_000, 492_000],
  ['dso-M31', 2.4e6 * YEAR_MS, 2.7e6 * YEAR_MS],
])('%s is reached after its light time', (objectId, minimumMs, maximumMs) => {
  const { lightTimeMs } = findMilestone(objectId);
  expect(lightTimeMs).toBeGreaterThan(minimumMs);
  expect(lightTimeMs).toBeLessThan(maximumMs);
});

test.each([
  ['the time that remains to a milestone ahead', 91_000, false, 400],
  ['the time that a passed milestone took', DAY_MS, true, 491],
  ['the whole light time after the clock was set back', -DAY_MS, false, 491],
])('the travel time is %s', (_, elapsedMs, isPassed, seconds) => {
  expect(computeTravelTime(findMilestone('sun'), elapsedMs)).toMatchObject({
    isPassed,
    figure: { unit: 'seconds', value: expect.closeTo(seconds, 0) },
  });
});

test('the last two years to a star are counted in days', () => {
  const milestone = findMilestone('hip-32349');
  expect(computeTravelTime(milestone, milestone.lightTimeMs - 365 * DAY_MS)).toMatchObject({
    unit: 'days',
    figure: { value: expect.closeTo(365) },
  });
});

test.each([
  ['hip-32349', 'computed'],
  ['dso-M31', 'estimated'],
])('the travel time to %s is marked %s', (objectId, provenance) => {
  expect(computeTravelTime(findMilestone(objectId), 0).figure.method.provenance).toBe(provenance);
});

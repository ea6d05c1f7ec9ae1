import { GLOBAL_EVENTS } from '../../catalog/globalEvents';

import { findNearestEvent } from './findNearestEvent';

test('finds each bundled event by its own time', () => {
  expect(GLOBAL_EVENTS.map(({ timeMs }) => findNearestEvent(timeMs))).toEqual(GLOBAL_EVENTS);
});

test('computes a shower peak after the bundled table has ended', () => {
  const event = findNearestEvent(Date.parse('2040-08-11T00:00Z'));

  expect(event.showerId).toBe('shower-PER');
  expect(new Date(event.timeMs).toISOString()).toMatch(/^2040-08-12/);
});

test.each([NaN, -Infinity, 123])('finds the first event for the time %p', (timeMs) => {
  expect(findNearestEvent(timeMs)).toBe(GLOBAL_EVENTS[0]);
});

test('finds an event at the end of the supported years for a later time', () => {
  expect(new Date(findNearestEvent(Infinity).timeMs).toISOString()).toMatch(/^2101-01/);
});

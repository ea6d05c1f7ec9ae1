import { resolveMomentTime } from './momentTime';

const NOW_MS = Date.parse('2027-01-15T19:00:00Z');

function resolveInBerlin([year, month, day, hour, minute], occurrence = null) {
  return resolveMomentTime({ year, month, day, hour, minute }, occurrence, 'Europe/Berlin', NOW_MS);
}

test.each([
  [[2027, 1, 15, 20, 1], null],
  [[2027, 1, 15, 20, 0], 'past'],
  [[2028, 1, 17, 20, 0], 'tooFar'],
  [[2027, 3, 28, 2, 30], 'gap'],
  [[2027, 10, 31, 2, 30], 'overlap'],
])('the reading %j has the problem %s', (reading, problem) => {
  expect(resolveInBerlin(reading).problem).toBe(problem);
});

test.each([
  ['first', '2027-10-31T00:30:00Z'],
  ['second', '2027-10-31T01:30:00Z'],
])('the %s occurrence of a repeated reading is %s', (occurrence, instant) => {
  expect(resolveInBerlin([2027, 10, 31, 2, 30], occurrence)).toMatchObject({
    startsAtMs: Date.parse(instant),
    problem: null,
  });
});

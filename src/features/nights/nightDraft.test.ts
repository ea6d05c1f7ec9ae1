import fc from 'fast-check';

import { findNearestTown } from '../../catalog/towns';

import { createDraftFromNight, toSavedNight, validateDraft } from './nightDraft';

const ISTANBUL = findNearestTown(41.01, 28.95);
const BERLIN = findNearestTown(52.52, 13.4);
const AUCKLAND = findNearestTown(-36.85, 174.76);
const HONOLULU = findNearestTown(21.31, -157.86);
const IDENTITY = { id: 'night', createdAtMs: 0 };

function createDraft(localText, overrides = {}) {
  const [year, month, day, hour, minute] = localText.split(/\D/).map(Number);
  const localTime = { year, month, day, hour, minute };
  return {
    title: 'A night',
    occasion: 'birth',
    localTime,
    isTimeKnown: true,
    occurrence: null,
    town: ISTANBUL,
    ...overrides,
  };
}

test('acceptance check 10: a night in 1850 cannot be saved', () => {
  const draft = createDraft('1850-03-14 21:40');
  expect(validateDraft(draft).dateProblem).toBe('tooEarly');
  expect(toSavedNight(draft, IDENTITY)).toBeNull();
});

test.each([
  ['1899-12-31 23:59', HONOLULU, 'tooEarly'],
  ['1900-01-01 00:00', AUCKLAND, null],
  ['2100-12-31 23:59', HONOLULU, null],
  ['2101-01-01 00:00', AUCKLAND, 'tooLate'],
])('the limits are inclusive and apply to the local date %s', (localText, town, dateProblem) => {
  expect(validateDraft(createDraft(localText, { town })).dateProblem).toBe(dateProblem);
});

test('the time is read in the zone as it was on that date', () => {
  expect(validateDraft(createDraft('1990-01-15 22:00')).timeMs).toBe(
    Date.parse('1990-01-15T20:00Z'),
  );
});

test('an unknown time means 22:00', () => {
  const draft = createDraft('1990-01-15 07:30', { isTimeKnown: false });
  expect(validateDraft(draft).timeMs).toBe(Date.parse('1990-01-15T20:00Z'));
});

test('a time that the clocks skipped is reported and moved forward', () => {
  expect(validateDraft(createDraft('2021-03-28 02:30', { town: BERLIN }))).toMatchObject({
    resolvedTime: { kind: 'gap' },
    timeMs: Date.parse('2021-03-28T03:30+02:00'),
  });
});

test.each([
  [null, null],
  ['first', Date.parse('2021-10-31T02:30+02:00')],
  ['second', Date.parse('2021-10-31T02:30+01:00')],
])('a repeated time with occurrence %s resolves to %s', (occurrence, timeMs) => {
  expect(validateDraft(createDraft('2021-10-31 02:30', { town: BERLIN, occurrence })).timeMs).toBe(
    timeMs,
  );
});

test('editing a night in the second of a repeated hour keeps its instant', () => {
  const night = toSavedNight(
    createDraft('2021-10-31 02:30', { town: BERLIN, occurrence: 'second' }),
    IDENTITY,
  );
  expect(toSavedNight(createDraftFromNight(night), IDENTITY)).toEqual(night);
});

test('any night that is opened and saved again is unchanged', () => {
  const dates = fc.date({
    min: new Date('1900-01-01Z'),
    max: new Date('2100-12-31Z'),
    noInvalidDate: true,
  });
  const towns = fc.constantFrom(ISTANBUL, BERLIN, AUCKLAND, HONOLULU);
  fc.assert(
    fc.property(dates, towns, fc.boolean(), (date, town, isTimeKnown) => {
      const night = toSavedNight(
        createDraft(date.toISOString(), { town, isTimeKnown, occurrence: 'first' }),
        IDENTITY,
      );
      expect(toSavedNight(createDraftFromNight(night), IDENTITY)).toEqual(night);
    }),
    { seed: 1 },
  );
});

test.each([
  ['blank', '   ', 'missing'],
  ['60 emoji between spaces', ` ${'👨‍👩‍👧'.repeat(60)} `, null],
  ['61 letters', 'ğ'.repeat(61), 'invalid'],
])('a title that is %s has its problem reported', (_, title, titleProblem) => {
  expect(validateDraft(createDraft('2000-01-01 22:00', { title })).titleProblem).toBe(titleProblem);
});

import { i18n } from '../../i18n';

import { describeGuideAction, describeWindow, getSightName, summarizeSight } from './sightText';

const at = (time) => Date.parse(`2027-01-15T${time}Z`);
const wording = { t: i18n.getFixedT('en'), language: 'en', timeZone: 'UTC', nowMs: at('19:00') };
const sight = {
  kind: 'planet',
  objectId: 'jupiter',
  window: { startMs: at('20:00'), endMs: at('23:50') },
  peak: { timeMs: at('22:14'), azimuthDeg: 180, altitudeDeg: 63 },
};
const lookEast = (time) => ({ timeMs: at(time), azimuthDeg: 90, altitudeDeg: 18 });

test('says when a sight that is already up will be highest', () => {
  expect(summarizeSight(sight, lookEast('19:00'), wording)).toBe('East now, highest at 22:14');
});

test('says when to start looking for a sight that is not yet visible', () => {
  expect(summarizeSight(sight, lookEast('20:00'), wording)).toBe('East from 20:00');
});

test('says how long a sight past its peak stays good', () => {
  expect(summarizeSight(sight, lookEast('22:30'), { ...wording, nowMs: at('22:30') })).toBe(
    'East now, until 23:50',
  );
});

test('gives both ends of a window that lies ahead', () => {
  expect(describeWindow(sight, wording)).toBe('Best 20:00 to 23:50');
});

test('names an eclipse rather than the Moon', () => {
  expect(getSightName({ ...sight, kind: 'eclipse', objectId: 'moon' }, wording)).toBe(
    'Lunar eclipse',
  );
});

test('gives the Moon its article', () => {
  expect(describeGuideAction({ ...sight, objectId: 'moon' }, wording)).toBe('Guide me to the Moon');
});

import { i18n } from '../../i18n';

import { describeCountdown, describeEventTitle, describeGlobalEvent } from './describeEvent';

const t = i18n.getFixedT('en');
const VENUS_ELONGATION = { kind: 'elongation', planetIds: ['venus'] };

test.each([
  ['2027-01-14T20:59Z', 'already over'],
  ['2027-01-15T20:59Z', 'today'],
  ['2027-01-15T21:00Z', 'tomorrow'],
  ['2027-08-02T09:39Z', 'in 199 days'],
  ['2030-06-01T05:00Z', 'in 41 months'],
])('on the evening of 15 January 2027 in Istanbul, %s is "%s"', (time, expected) => {
  const nowMs = Date.parse('2027-01-15T19:00Z');
  expect(describeCountdown(Date.parse(time), nowMs, 'Europe/Istanbul', t)).toBe(expected);
});

test('names an eclipse by the phase that the observer sees', () => {
  const event = { kind: 'solarEclipse', eclipseKind: 'total', visibleKind: 'partial', local: {} };
  expect(describeEventTitle(event, t, 'en')).toBe('Partial solar eclipse');
});

test.each([
  [110, 'Venus in the morning sky'],
  [250, 'Venus in the evening sky'],
])('names an elongation at azimuth %d° "%s"', (azimuthDeg, expected) => {
  expect(describeEventTitle({ ...VENUS_ELONGATION, viewing: { azimuthDeg } }, t, 'en')).toBe(
    expected,
  );
});

test('names an elongation that has no local circumstances', () => {
  expect(describeGlobalEvent(VENUS_ELONGATION, t, 'en')).toBe(
    'Venus farthest from the Sun’s glare',
  );
});

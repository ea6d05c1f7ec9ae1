import { readReferenceTable } from '../../../test/referenceTables';
import { GLOBAL_EVENTS } from '../../catalog/globalEvents';
import { runToCompletion } from '../slices';

import { computeEclipsePhase } from './eclipsePhase';
import { classifyPhase, findLocalEclipse } from './localEclipse';

const { solar, lunar, local } = readReferenceTable('eclipses');

function findNearestEvent(kind, isoTime) {
  const getErrorMs = (event) => Math.abs(event.timeMs - Date.parse(isoTime));
  return GLOBAL_EVENTS.filter((event) => event.kind === kind).sort(
    (first, second) => getErrorMs(first) - getErrorMs(second),
  )[0];
}

function findEclipseForRow({ date, observer }) {
  const { timeMs } = findNearestEvent('solarEclipse', date);
  return runToCompletion(
    findLocalEclipse('moon', timeMs, {
      latitudeDeg: observer.latitude_deg,
      longitudeDeg: observer.longitude_deg,
      elevationM: observer.elevation_m,
    }),
  );
}

describe.each([
  ['solarEclipse', solar],
  ['lunarEclipse', lunar],
])('%s', (eventKind, rows) => {
  test.each(rows)('has the kind and greatest instant of $time', ({ kind, time }) => {
    const event = findNearestEvent(eventKind, time);
    expect(event.eclipseKind).toBe(kind);
    expect(Math.abs(event.timeMs - Date.parse(time))).toBeLessThan(30_000);
  });
});

test.each(lunar)('reproduces the umbral magnitude of $time', ({ time, umbral_magnitude }) => {
  const observer = { latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 };
  const { occulterRadius, separation } = computeEclipsePhase('umbra', Date.parse(time), observer);
  expect((occulterRadius + 1 - separation) / 2).toBeCloseTo(umbral_magnitude, 2);
});

test.each(local.filter(({ kind }) => kind === 'none'))(
  'finds no eclipse in $town on $date',
  (row) => {
    expect(findEclipseForRow(row)).toBeNull();
  },
);

describe.each(local.filter(({ kind }) => kind !== 'none'))('$town on $date', (row) => {
  test('has the kind and obscuration at the peak', () => {
    const peak = findEclipseForRow(row).contacts.find(({ name }) => name === 'peak');
    expect(classifyPhase('moon', peak)).toBe(row.kind);
    expect(Math.abs(peak.obscuration - row.obscuration)).toBeLessThan(0.005);
  });

  test('has every contact within 40 s', () => {
    const { contacts } = findEclipseForRow(row);
    const expectedTimesMs = Object.values(row.contacts).map(({ time }) => Date.parse(time));
    expect(contacts).toHaveLength(expectedTimesMs.length);
    contacts.forEach(({ timeMs }, index) => {
      expect(Math.abs(timeMs - expectedTimesMs[index])).toBeLessThan(40_000);
    });
  });
});

import { SiderealTime } from 'astronomy-engine';
import { chunk, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { atMinute, createMeteorLog } from '../../../test/meteorLogs';
import { ISTANBUL } from '../../../test/observers';
import { i18n } from '../../i18n';

import { createImoReport } from './imoReport';

function parseRows(content: string) {
  return content
    .trimEnd()
    .split('\n')
    .map((line) => line.split(','));
}

function readCounts(description) {
  const [header, ...rows] = parseRows(
    createImoReport(createMeteorLog(description)).countFile.content,
  );
  return rows.map((row) => ({
    period: row.slice(0, 3).join(' '),
    ...Object.fromEntries(
      ['Teff', 'RA', 'Dec', 'F', 'Lm'].map((name) => [name, row[header.indexOf(name)]]),
    ),
    counts: row.slice(8).join(' '),
  }));
}

function readMagnitudes(meteors) {
  return createImoReport(createMeteorLog({ minutes: 20, meteors })).magnitudeFile?.content;
}

test('writes the columns of the count file', () => {
  const meteors = [{ minute: 1 }, { minute: 2 }, { minute: 3, isSporadic: true }];
  expect(createImoReport(createMeteorLog({ minutes: 20, meteors })).countFile).toEqual({
    name: 'meteors-2027-01-03T2330-counts.csv',
    content:
      'DATE UT,START,END,Teff,RA,Dec,F,Lm,QUA,,SPO,\nJan 03 2027,2330,2350,0.33,127,41,1.00,5.8,C,2,C,1\n',
  });
});

test('dates each period by its own start across midnight UTC', () => {
  expect(readCounts({ minutes: 120 }).map(({ period }) => period)).toEqual([
    'Jan 03 2027 2330 0030',
    'Jan 04 2027 0030 0130',
  ]);
});

test('takes a short break off the effective time', () => {
  expect(readCounts({ minutes: 36, breaks: [[10, 16]] })).toMatchObject([
    { period: 'Jan 03 2027 2330 0006', Teff: '0.50' },
  ]);
});

test('ends a period at a long break', () => {
  expect(readCounts({ minutes: 90, breaks: [[15, 60]], meteors: [{ minute: 70 }] })).toMatchObject([
    { period: 'Jan 03 2027 2330 2345', Teff: '0.25', counts: 'C 0 C 0' },
    { period: 'Jan 04 2027 0030 0100', Teff: '0.50', counts: 'C 1 C 0' },
  ]);
});

test('splits a busy hour into periods of 15 minutes', () => {
  const meteors = range(120).map((index) => ({ minute: index / 2 }));
  expect(readCounts({ minutes: 60, meteors })).toMatchObject(
    range(4).map(() => ({ Teff: '0.25', counts: 'C 30 C 0' })),
  );
});

test('writes the same files in Turkish', async () => {
  const log = createMeteorLog({ minutes: 20, meteors: [{ minute: 1, magnitude: -2 }] });
  const expected = createImoReport(log);
  await i18n.changeLanguage('tr');
  expect(createImoReport(log)).toEqual(expected);
});

test('corrects for an obstructed field', () => {
  expect(readCounts({ minutes: 20, obstructionFraction: 0.1 })[0].F).toBe('1.11');
});

test('centres a field due south on the local sidereal time', () => {
  const [{ RA, Dec }] = readCounts({ minutes: 20, fieldAzimuthDeg: 180, fieldAltitudeDeg: 50 });
  const siderealDeg = 15 * SiderealTime(new Date(atMinute(10))) + ISTANBUL.longitudeDeg;
  expect(Math.abs(RA - siderealDeg)).toBeLessThan(1);
  expect(Dec).toBe('1');
});

test.each([
  [90, '90'],
  [-90, '-90'],
])('centres an overhead field at latitude %i° on the pole', (latitudeDeg, expected) => {
  expect(readCounts({ minutes: 20, latitudeDeg })[0].Dec).toBe(expected);
});

test('counts every meteor as sporadic in a session without a shower', () => {
  const meteors = [{ minute: 1 }, { minute: 2, isSporadic: true }];
  expect(readCounts({ minutes: 20, showerCode: null, meteors })[0].counts).toBe('C 2');
});

test('writes the columns of the magnitude file', () => {
  const meteors = [-6, 2, 2].map((magnitude) => ({ minute: 1, magnitude }));
  expect(readMagnitudes([...meteors, { minute: 2, isSporadic: true, magnitude: 7 }])).toBe(
    'DATE UT,START,END,SHOWER,-6,-5,-4,-3,-2,-1,0,1,2,3,4,5,6,7\n' +
      'Jan 03 2027,2330,2350,QUA,1,,,,,,,,2,,,,,\n' +
      'Jan 03 2027,2330,2350,SPO,,,,,,,,,,,,,,1\n',
  );
});

test('writes no magnitude row that falls short of its count', () => {
  expect(readMagnitudes([{ minute: 1, magnitude: 3 }, { minute: 2 }])).toBeUndefined();
});

test('rejects a session without a limiting magnitude', () => {
  expect(() => readCounts({ minutes: 20, limitingMagnitude: null })).toThrow('limitingMagnitude');
});

describe('any session', () => {
  const minute = fc.integer({ min: 1, max: 18_000 }).map((seconds) => seconds / 60);
  const sessions = fc
    .record({
      edges: fc.uniqueArray(minute, { maxLength: 8 }),
      meteors: fc.array(fc.record({ minute }), { maxLength: 80 }),
    })
    .map(({ edges, meteors }) => {
      edges.sort((first, second) => first - second);
      const breaks = chunk(edges, 2).filter((pair) => pair.length === 2);
      return { minutes: 320, breaks, meteors };
    });
  const toMinutes = (clockText: string) => 60 * clockText.slice(0, 2) + Number(clockText.slice(2));

  test('reports each meteor once', () => {
    fc.assert(
      fc.property(sessions, (session) => {
        expect(sumBy(readCounts(session), ({ counts }) => Number(counts.split(' ')[1]))).toBe(
          session.meteors.length,
        );
      }),
      { seed: 1 },
    );
  });

  test('has an effective time above zero and within each period', () => {
    fc.assert(
      fc.property(sessions, (session) => {
        for (const { period, Teff } of readCounts(session)) {
          const [startMinute, endMinute] = period.split(' ').slice(3).map(toMinutes);
          expect(Number(Teff)).toBeGreaterThan(0);
          expect(Number(Teff)).toBeLessThanOrEqual(((endMinute - startMinute + 1440) % 1440) / 60);
        }
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';

import { ISTANBUL, SYDNEY } from '../../../test/observers';
import { CENTRAL_PATHS, GLOBAL_EVENTS, getGlobalEvent } from '../../catalog/globalEvents';
import { computeGroundCourse, findNearestPoint } from '../geodesy';
import { runToCompletion } from '../slices';
import { computeSunAltitudeDeg } from '../twilight';

import { findLocalEvent, searchEvents } from './localEvents';

const CADIZ = { latitudeDeg: 36.53, longitudeDeg: -6.29, elevationM: 0 };

function findEventOn(date, kind, observer = ISTANBUL, skyDarkness = 'dark') {
  const globalEvent = GLOBAL_EVENTS.find(
    (event) => event.kind === kind && new Date(event.timeMs).toISOString().startsWith(date),
  );
  return runToCompletion(findLocalEvent(globalEvent, { observer, skyDarkness }));
}

function listEvents(filter, now = '2027-01-15T19:00:00Z') {
  const events = [];
  const query = {
    nowMs: Date.parse(now),
    filter,
    conditions: { observer: ISTANBUL, skyDarkness: 'city' },
  };
  runToCompletion(searchEvents(query, new Map(), (event) => events.push(event)));
  return events;
}

describe('eclipses', () => {
  test('puts the Moon below the Sun for an observer north of the path at noon', () => {
    const { occulterAngleDeg } = findEventOn('2027-08-02', 'solarEclipse').local.bestPhase;
    expect(Math.abs(occulterAngleDeg)).toBeGreaterThan(120);
  });

  test('moves the Moon from right to left in the northern hemisphere', () => {
    const { sequence } = findEventOn('2027-08-02', 'solarEclipse').local;
    expect([sequence[0], sequence[4]].map((phase) => Math.sign(phase.occulterAngleDeg))).toEqual([
      1, -1,
    ]);
  });

  test('reports the coverage at sunrise when the peak is below the horizon', () => {
    const { bestPhase, contacts } = findEventOn('2030-06-01', 'solarEclipse', CADIZ).local;
    expect(bestPhase.altitudeDeg).toBeCloseTo(-50 / 60, 1);
    expect(bestPhase.obscuration).toBeLessThan(contacts[1].obscuration);
  });

  test('omits a lunar eclipse that happens below the horizon', () => {
    expect(findEventOn('2029-06-26', 'lunarEclipse', SYDNEY)).toBeNull();
  });

  test('calls a total lunar eclipse partial where the Moon sets before totality', () => {
    const ankara = { latitudeDeg: 39.93, longitudeDeg: 32.86, elevationM: 0 };
    expect(findEventOn('2029-06-26', 'lunarEclipse', ankara).visibleKind).toBe('partial');
  });

  test('omits the imperceptible penumbral eclipse of July 2027', () => {
    expect(findEventOn('2027-07-18', 'lunarEclipse', SYDNEY)).toBeNull();
  });
});

describe.each(CENTRAL_PATHS)('the central path of $timeMs', (path) => {
  const eclipse = getGlobalEvent(path.timeMs);
  const index = Math.floor(path.centerLine.length / 2);

  /** The kind at `share` of the way from the centre line to each limit. */
  function findKindsAt(share) {
    const center = path.centerLine[index];
    return [path.leftLimit, path.rightLimit].map((line) => {
      const limit = findNearestPoint(center, line);
      const interpolate = (key) => center[key] + share * (limit[key] - center[key]);
      const observer = {
        latitudeDeg: interpolate('latitudeDeg'),
        longitudeDeg: interpolate('longitudeDeg'),
        elevationM: 0,
      };
      return runToCompletion(findLocalEvent(eclipse, { observer, skyDarkness: 'dark' }))
        .visibleKind;
    });
  }

  test('is central just inside both limits', () => {
    expect(findKindsAt(0.85)).toEqual([eclipse.eclipseKind, eclipse.eclipseKind]);
  });

  test('is partial just outside both limits', () => {
    expect(findKindsAt(1.2)).toEqual(['partial', 'partial']);
  });
});

test('carries the path of January 2028 on to its end at sunset, past Valencia', () => {
  const valencia = { latitudeDeg: 39.47, longitudeDeg: -0.38 };
  const { centerLine } = CENTRAL_PATHS.find(({ timeMs }) => timeMs > Date.UTC(2028, 0, 1));
  expect(
    computeGroundCourse(valencia, findNearestPoint(valencia, centerLine)).distanceKm,
  ).toBeLessThan(150);
});

describe('showers', () => {
  test('reports no interference for the Geminids at the new Moon of 2028', () => {
    expect(findEventOn('2028-12-14', 'shower').moonInterference).toBe('none');
  });

  test('reports strong interference for the Geminids at the full Moon of 2027', () => {
    expect(findEventOn('2027-12-14', 'shower').moonInterference).toBe('strong');
  });

  test('gives a city fewer meteors than a dark site', () => {
    const { bestRate, darkSiteRate } = findEventOn('2027-08-13', 'shower', ISTANBUL, 'city');
    expect(bestRate).toBeLessThan(darkSiteRate / 4);
  });

  test('omits the Perseids where their radiant stays below the horizon', () => {
    expect(findEventOn('2027-08-13', 'shower', SYDNEY)).toBeNull();
  });
});

describe('planets', () => {
  test('shows an opposition due south, near midnight', () => {
    expect(findEventOn('2027-02-11', 'opposition').viewing.azimuthDeg).toBeCloseTo(180, -1);
  });

  test('omits a conjunction in the glare of the Sun', () => {
    expect(findEventOn('2027-08-11', 'conjunction')).toBeNull();
  });
});

describe('the event list', () => {
  test('is chronological', () => {
    const timesMs = listEvents('highlights').map(({ viewing }) => viewing.timeMs);
    expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
  });

  test('holds only the kinds of its filter', () => {
    const kinds = new Set(listEvents('planets').map(({ kind }) => kind));
    expect(kinds).toEqual(new Set(['opposition', 'elongation', 'conjunction']));
  });

  test('keeps an eclipse that is in progress', () => {
    expect(listEvents('eclipses', '2027-08-02T10:30:00Z')[0].kind).toBe('solarEclipse');
  });

  test('drops an eclipse that is over', () => {
    expect(listEvents('eclipses', '2027-08-02T15:00:00Z')[0].kind).toBe('lunarEclipse');
  });

  test('is empty after 2030', () => {
    expect(listEvents('highlights', '2031-01-02T00:00:00Z')).toEqual([]);
  });
});

test('identifies every event by its instant', () => {
  expect(new Set(GLOBAL_EVENTS.map(({ timeMs }) => timeMs)).size).toBe(GLOBAL_EVENTS.length);
});

test('never sends an observer to look below the horizon, or at a planet or shower by day', () => {
  const observers = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.constant(0),
  });
  fc.assert(
    fc.property(fc.constantFrom(...GLOBAL_EVENTS), observers, (globalEvent, observer) => {
      const event = runToCompletion(
        findLocalEvent(globalEvent, { observer, skyDarkness: 'rural' }),
      );
      fc.pre(event !== null);
      expect(event.viewing.altitudeDeg).toBeGreaterThanOrEqual(0);
      if (!('local' in event))
        expect(computeSunAltitudeDeg(event.viewing.timeMs, observer)).toBeLessThan(-5);
    }),
    { seed: 8, numRuns: 150 },
  );
});

import fc from 'fast-check';

import { ISTANBUL, NORTH_POLE, SOUTH_POLE, TROMSO } from '../../../test/observers';
import { getSkyObject } from '../../catalog/objects';
import { computeObjectPosition } from '../objectPosition';
import { runToCompletion } from '../slices';
import { getLocalParts } from '../timeZones';
import { computeSunAltitudeDeg } from '../twilight';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units';

import { planTonight } from './tonightPlan';

const JANUARY_EVENING = '2027-01-15T19:00Z';

function createPlan(time, { observer = ISTANBUL, ...overrides } = {}) {
  return runToCompletion(
    planTonight({
      nowMs: new Date(time).getTime(),
      observer: { timeZone: 'Europe/Istanbul', ...observer },
      skyDarkness: 'suburb',
      cloudForecast: null,
      stationPasses: [],
      ...overrides,
    }),
  );
}

/** One cloud fraction per hour, from the January evening on. */
function createForecast(getCloudFraction) {
  return Array.from({ length: 24 }, (_, hourIndex) => ({
    timeMs: Date.parse(JANUARY_EVENING) + hourIndex * HOUR_MS,
    cloudFraction: getCloudFraction(hourIndex),
  }));
}

function createPass(time, peak = {}) {
  const timeMs = Date.parse(time);
  return {
    objectId: 'satellite-25544',
    startMs: timeMs - 3 * MINUTE_MS,
    endMs: timeMs + 3 * MINUTE_MS,
    peak: { timeMs, azimuthDeg: 200, altitudeDeg: 70, magnitude: -3.5, ...peak },
  };
}

describe('best sight', () => {
  test('is Jupiter near its opposition', () => {
    expect(createPlan(JANUARY_EVENING).bestSight.objectId).toBe('jupiter');
  });

  test('peaks at the exact transit', () => {
    expect(createPlan(JANUARY_EVENING).bestSight.peak.azimuthDeg).toBeCloseTo(180, 1);
  });

  test('is the Geminids at their peak under a moonless sky', () => {
    expect(createPlan('2028-12-13T12:00Z').bestSight.objectId).toBe('shower-GEM');
  });

  test('is a total lunar eclipse for the whole of its umbral phase', () => {
    // The umbral contacts are at 15:08 and 18:36 UTC, and the greatest eclipse at 16:52.
    expect(createPlan('2028-12-31T12:00Z').bestSight).toMatchObject({
      kind: 'eclipse',
      window: { endMs: Date.parse('2028-12-31T18:30Z') },
      peak: { timeMs: Date.parse('2028-12-31T16:50Z') },
    });
  });

  test('ignores a penumbral eclipse', () => {
    const { bestSight, otherSights } = createPlan('2027-02-20T18:00Z');
    expect([bestSight, ...otherSights].map((sight) => sight.kind)).not.toContain('eclipse');
  });

  test('is a bright station pass, with the pass as its window', () => {
    const pass = createPass('2027-01-15T19:34Z');
    expect(createPlan(JANUARY_EVENING, { stationPasses: [pass] }).bestSight).toMatchObject({
      kind: 'station',
      window: { startMs: pass.startMs, endMs: pass.endMs },
    });
  });

  test.each([
    ['that has ended', createPass('2027-01-15T18:00Z')],
    ['below 10 degrees', createPass('2027-01-15T19:34Z', { altitudeDeg: 8 })],
  ])('ignores a pass %s', (_, pass) => {
    expect(createPlan(JANUARY_EVENING, { stationPasses: [pass] })).toEqual(
      createPlan(JANUARY_EVENING),
    );
  });

  test('leaves a pass after the first six hours for later', () => {
    const plan = createPlan(JANUARY_EVENING, { stationPasses: [createPass('2027-01-16T03:30Z')] });
    expect(plan.bestSight.objectId).toBe('jupiter');
    expect(plan.laterSights.map((sight) => sight.kind)).toContain('station');
  });

  test('is the brightest star when nothing else is up', () => {
    const observer = { latitudeDeg: 60, longitudeDeg: 25, elevationM: 0 };
    expect(createPlan('2028-06-25T12:00Z', { observer }).bestSight).toMatchObject({
      kind: 'star',
      objectId: 'hip-69673',
    });
  });
});

describe('cloud', () => {
  test('is unknown without a forecast', () => {
    expect(createPlan(JANUARY_EVENING)).toMatchObject({ cloudFraction: null, isOvercast: false });
  });

  test('favours what is up before it arrives', () => {
    const cloudForecast = createForecast((hourIndex) => (hourIndex === 0 ? 0 : 0.9));
    expect(
      createPlan('2027-01-15T19:00Z', { cloudForecast }).bestSight.window.endMs,
    ).toBeLessThanOrEqual(Date.parse('2027-01-15T20:00Z'));
  });

  test('keeps the clear-sky ranking when it is total', () => {
    expect(createPlan(JANUARY_EVENING, { cloudForecast: createForecast(() => 1) })).toMatchObject({
      isOvercast: true,
      bestSight: createPlan(JANUARY_EVENING).bestSight,
    });
  });
});

describe('shooting stars', () => {
  test('are listed only while the Sun is below -12 degrees', () => {
    const { meteorHours } = createPlan('2027-01-15T10:00Z');
    expect(meteorHours).toHaveLength(12);
    expect(
      Math.max(...meteorHours.map((hour) => computeSunAltitudeDeg(hour.timeMs, ISTANBUL))),
    ).toBeLessThan(-12);
  });

  test('are listed on the local hour in a zone with a 45-minute offset', () => {
    const observer = {
      latitudeDeg: 27.7,
      longitudeDeg: 85.3,
      elevationM: 1400,
      timeZone: 'Asia/Kathmandu',
    };
    const { meteorHours } = createPlan('2027-01-15T06:00Z', { observer });
    expect(
      new Set(meteorHours.map((hour) => getLocalParts(hour.timeMs, observer.timeZone).minute)),
    ).toEqual(new Set([0]));
  });

  test('become likelier once the Moon has set', () => {
    const { meteorHours } = createPlan(JANUARY_EVENING);
    expect(meteorHours.find((hour) => !hour.isMoonUp).chance).toBeGreaterThan(
      meteorHours[0].chance,
    );
  });
});

describe('polar regions', () => {
  test('Tromsø has no darkness at midsummer, until August', () => {
    const plan = createPlan('2027-06-21T12:00Z', { observer: TROMSO });
    expect(plan.status).toBe('noDarkness');
    expect(new Date(plan.nextDuskMs).toISOString()).toMatch(/^2027-08/);
  });

  test('Tromsø gets a plan at midwinter', () => {
    expect(createPlan('2027-12-21T12:00Z', { observer: TROMSO }).status).toBe('night');
  });

  test('the North Pole waits from March to October for darkness', () => {
    expect(
      new Date(createPlan('2027-03-10T12:00Z', { observer: NORTH_POLE }).nextDuskMs).toISOString(),
    ).toMatch(/^2027-10/);
  });

  test('the polar night has a plan with neither dusk nor dawn', () => {
    expect(createPlan('2027-06-21T12:00Z', { observer: SOUTH_POLE })).toMatchObject({
      status: 'night',
      duskMs: null,
      dawnMs: null,
    });
  });
});

test('picks a sight that is up, or dates the next dusk, anywhere from 1900 to 2100', () => {
  const hoursSince1900 = fc.integer({ min: 0, max: 201 * 365 * 24 });
  const latitudesDeg = fc.oneof(fc.constantFrom(-90, 90), fc.integer({ min: -90, max: 90 }));
  const longitudesDeg = fc.oneof(fc.constantFrom(-180, 180), fc.integer({ min: -180, max: 180 }));
  fc.assert(
    fc.property(
      hoursSince1900,
      latitudesDeg,
      longitudesDeg,
      (hourCount, latitudeDeg, longitudeDeg) => {
        const nowMs = Date.UTC(1900, 0) + hourCount * HOUR_MS;
        const plan = createPlan(nowMs, { observer: { latitudeDeg, longitudeDeg, elevationM: 0 } });
        if (plan.status === 'night') expect(plan.bestSight.peak.altitudeDeg).toBeGreaterThan(0);
        else expect(plan.nextDuskMs).toBeGreaterThan(nowMs + DAY_MS);
      },
    ),
    {
      seed: 1,
      numRuns: 40,
      examples: [
        [0, 90, 180],
        [201 * 365 * 24, -90, -180],
      ],
    },
  );
});

test('gives the past dusk when it is already dark', () => {
  expect(new Date(createPlan(JANUARY_EVENING).duskMs).toISOString()).toMatch(/^2027-01-15T15:/);
});

describe.each([60, 41, 0, -34])('a simulated year at latitude %d', (latitudeDeg) => {
  const observer = { latitudeDeg, longitudeDeg: 29, elevationM: 0 };
  let sights;

  beforeAll(() => {
    // The extra 7 hours vary the time of day at which the plan is asked for.
    const plans = Array.from({ length: 365 }, (_, dayIndex) =>
      createPlan(Date.UTC(2027, 0, 1) + dayIndex * DAY_MS + ((dayIndex * 7) % 24) * HOUR_MS, {
        observer,
      }),
    );
    sights = plans.flatMap((plan) => [plan.bestSight, ...plan.otherSights, ...plan.laterSights]);
  }, 180_000);

  function listInstants({ window, peak }) {
    return [window.startMs, (window.startMs + window.endMs) / 2, peak.timeMs, window.endMs];
  }

  test('keeps every pick above the horizon during its window', () => {
    const hiddenSights = sights.filter((sight) =>
      listInstants(sight).some(
        (timeMs) => !computeObjectPosition(getSkyObject(sight.objectId), timeMs, observer).isUp,
      ),
    );
    expect(hiddenSights).toEqual([]);
  });

  test('keeps every window in the dark', () => {
    const litSights = sights.filter((sight) =>
      listInstants(sight).some((timeMs) => !(computeSunAltitudeDeg(timeMs, observer) < -5.99)),
    );
    expect(litSights).toEqual([]);
  });

  test('puts every peak inside its window', () => {
    expect(
      sights.filter(
        ({ window, peak }) => !(window.startMs <= peak.timeMs && peak.timeMs <= window.endMs),
      ),
    ).toEqual([]);
  });
});

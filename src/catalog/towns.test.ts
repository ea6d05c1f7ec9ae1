import fc from 'fast-check';

import townData from '../../assets/catalog/towns.json';
import { isKnownTimeZone } from '../astronomy/timeZones';

import {
  describeTownRegion,
  findNearestTown,
  getTown,
  getTownAtIndex,
  listTownsInTimeZone,
} from './towns';

const ISTANBUL_ID = 745044;
const MUNICH_ID = 2867714;

function toUnitVector(latitudeDeg, longitudeDeg) {
  const [latitudeRad, longitudeRad] = [latitudeDeg, longitudeDeg].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  return [
    Math.cos(latitudeRad) * Math.cos(longitudeRad),
    Math.cos(latitudeRad) * Math.sin(longitudeRad),
    Math.sin(latitudeRad),
  ];
}

describe('getTown', () => {
  it('decodes a town', () => {
    expect(getTown(ISTANBUL_ID)).toMatchObject({
      name: 'İstanbul',
      countryCode: 'TR',
      latitudeDeg: 41.014,
      longitudeDeg: 28.95,
      elevationM: 39,
      timeZone: 'Europe/Istanbul',
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(getTown(1)).toBeUndefined();
  });

  it('uses only time zones whose rules are bundled', () => {
    expect(townData.timeZones.filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
  });
});

describe('describeTownRegion', () => {
  it('names the country in the given language', () => {
    expect(describeTownRegion(getTown(MUNICH_ID), 'tr')).toBe('Bavaria, Almanya');
  });
});

describe('findNearestTown', () => {
  it.each([
    [41.0082, 28.9784, 'İstanbul'],
    [69.65, 18.96, 'Tromsø'],
    [-33.92, 18.42, 'Cape Town'],
    [90, 0, 'Longyearbyen'],
  ])('finds the town nearest to %d, %d', (latitudeDeg, longitudeDeg, expectedName) => {
    expect(findNearestTown(latitudeDeg, longitudeDeg).name).toBe(expectedName);
  });

  it('searches across the date line', () => {
    expect(findNearestTown(-16.5, -179.99)).toMatchObject({ countryCode: 'FJ' });
  });

  it('agrees with an exhaustive search anywhere on Earth', () => {
    const towns = townData.id.map((_, townIndex) => getTownAtIndex(townIndex));
    fc.assert(
      fc.property(
        fc.integer({ min: -9000, max: 9000 }),
        fc.integer({ min: -18_000, max: 18_000 }),
        (latitudeCentideg, longitudeCentideg) => {
          const [latitudeDeg, longitudeDeg] = [latitudeCentideg / 100, longitudeCentideg / 100];
          const origin = toUnitVector(latitudeDeg, longitudeDeg);
          const computeChord = (town) =>
            Math.hypot(
              ...toUnitVector(town.latitudeDeg, town.longitudeDeg).map(
                (value, axis) => value - origin[axis],
              ),
            );
          expect(computeChord(findNearestTown(latitudeDeg, longitudeDeg))).toBeCloseTo(
            Math.min(...towns.map(computeChord)),
            9,
          );
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it.each([
    [NaN, 0],
    [91, 0],
    [0, Infinity],
  ])('rejects the position %d, %d', (latitudeDeg, longitudeDeg) => {
    expect(() => findNearestTown(latitudeDeg, longitudeDeg)).toThrow(RangeError);
  });
});

describe('listTownsInTimeZone', () => {
  it('lists the largest towns first', () => {
    expect(
      listTownsInTimeZone('Europe/Istanbul')
        .slice(0, 2)
        .map(({ name }) => name),
    ).toEqual(['İstanbul', 'Ankara']);
  });

  it('lists nothing for an unknown zone', () => {
    expect(listTownsInTimeZone('UTC')).toEqual([]);
  });
});

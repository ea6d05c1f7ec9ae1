import type { InvisibleObject, Spacecraft } from './skyObject';

/** 2027-01-01 00:00 TT, as a UTC instant. */
const STATE_EPOCH_MS = Date.UTC(2027, 0, 1) - 69_184;
const STATE_VALID_FROM_MS = Date.UTC(2020, 0, 1);

/** State vectors from JPL Horizons. */
export const SPACECRAFT: readonly Spacecraft[] = [
  {
    id: 'voyager-1',
    kind: 'spacecraft',
    name: { en: 'Voyager 1', tr: 'Voyager 1' },
    constellationCode: 'Oph',
    epochMs: STATE_EPOCH_MS,
    positionAu: [-32.273, -165.7835, 36.5923],
    velocityAuPerYear: [-0.43653, -3.45917, 0.76064],
    launchTimeMs: Date.UTC(1977, 8, 5, 12, 56),
    validFromMs: STATE_VALID_FROM_MS,
  },
  {
    id: 'voyager-2',
    kind: 'spacecraft',
    name: { en: 'Voyager 2', tr: 'Voyager 2' },
    constellationCode: 'Pav',
    epochMs: STATE_EPOCH_MS,
    positionAu: [40.1136, -61.2959, -125.0016],
    velocityAuPerYear: [0.88664, -0.85799, -2.97386],
    launchTimeMs: Date.UTC(1977, 7, 20, 14, 29),
    validFromMs: STATE_VALID_FROM_MS,
  },
  {
    id: 'new-horizons',
    kind: 'spacecraft',
    name: { en: 'New Horizons', tr: 'New Horizons' },
    constellationCode: 'Sgr',
    epochMs: STATE_EPOCH_MS,
    positionAu: [21.1191, -58.6694, -22.918],
    velocityAuPerYear: [1.1199, -2.45557, -0.95275],
    launchTimeMs: Date.UTC(2006, 0, 19, 19),
    validFromMs: STATE_VALID_FROM_MS,
  },
];

export const INVISIBLE_OBJECTS: readonly InvisibleObject[] = [
  {
    id: 'sagittarius-a-star',
    kind: 'invisible',
    type: 'blackHole',
    name: { en: 'Sagittarius A*', tr: 'Sagittarius A*' },
    constellationCode: 'Sgr',
    rightAscensionDeg: 266.4168,
    declinationDeg: -29.0078,
    distanceLy: 27_000,
  },
  {
    id: 'hubble-deep-field',
    kind: 'invisible',
    type: 'deepField',
    name: { en: 'Hubble Ultra Deep Field', tr: 'Hubble Ultra Derin Alanı' },
    constellationCode: 'For',
    rightAscensionDeg: 53.17,
    declinationDeg: -27.79,
  },
];

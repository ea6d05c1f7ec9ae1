import type { GalileanMoonObject, SolarSystemBody } from './skyObject';

export const SOLAR_SYSTEM_BODIES: readonly SolarSystemBody[] = [
  { id: 'sun', kind: 'sun', name: { en: 'Sun', tr: 'Güneş' }, radiusKm: 695_700 },
  { id: 'moon', kind: 'moon', name: { en: 'Moon', tr: 'Ay' }, radiusKm: 1738.1 },
  { id: 'mercury', kind: 'planet', name: { en: 'Mercury', tr: 'Merkür' }, radiusKm: 2440.5 },
  { id: 'venus', kind: 'planet', name: { en: 'Venus', tr: 'Venüs' }, radiusKm: 6051.8 },
  { id: 'mars', kind: 'planet', name: { en: 'Mars', tr: 'Mars' }, radiusKm: 3396.2 },
  { id: 'jupiter', kind: 'planet', name: { en: 'Jupiter', tr: 'Jüpiter' }, radiusKm: 71_492 },
  { id: 'saturn', kind: 'planet', name: { en: 'Saturn', tr: 'Satürn' }, radiusKm: 60_268 },
  { id: 'uranus', kind: 'planet', name: { en: 'Uranus', tr: 'Uranüs' }, radiusKm: 25_559 },
  { id: 'neptune', kind: 'planet', name: { en: 'Neptune', tr: 'Neptün' }, radiusKm: 24_764 },
];

/** From NASA's Jovian Satellite Fact Sheet. */
// prettier-ignore
export const GALILEAN_MOONS: readonly GalileanMoonObject[] = [
  { id: 'io', kind: 'galileanMoon', name: { en: 'Io', tr: 'İo' }, radiusKm: 1821.5, geometricAlbedo: 0.62, orbitalPeriodDays: 1.769 },
  { id: 'europa', kind: 'galileanMoon', name: { en: 'Europa', tr: 'Europa' }, radiusKm: 1560.8, geometricAlbedo: 0.68, orbitalPeriodDays: 3.551 },
  { id: 'ganymede', kind: 'galileanMoon', name: { en: 'Ganymede', tr: 'Ganymede' }, radiusKm: 2631.2, geometricAlbedo: 0.44, orbitalPeriodDays: 7.155 },
  { id: 'callisto', kind: 'galileanMoon', name: { en: 'Callisto', tr: 'Kallisto' }, radiusKm: 2410.3, geometricAlbedo: 0.19, orbitalPeriodDays: 16.689 },
];

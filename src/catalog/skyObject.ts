import type { LocalizedText } from '../text/language';

import type { Provenance } from './figure';

/** Equator, equinox and epoch J2000. */
export interface EquatorialPosition {
  rightAscensionDeg: number;
  declinationDeg: number;
}

interface NamedObject {
  id: string;
  name: LocalizedText;
}

export type BodyId =
  'sun' | 'moon' | 'mercury' | 'venus' | 'mars' | 'jupiter' | 'saturn' | 'uranus' | 'neptune';

export interface SolarSystemBody extends NamedObject {
  kind: 'sun' | 'moon' | 'planet';
  id: BodyId;
  /** Equatorial radius. */
  radiusKm: number;
}

export type GalileanMoonId = 'io' | 'europa' | 'ganymede' | 'callisto';

/** One of Jupiter's four large moons. */
export interface GalileanMoonObject extends NamedObject {
  kind: 'galileanMoon';
  id: GalileanMoonId;
  radiusKm: number;
  geometricAlbedo: number;
  orbitalPeriodDays: number;
}

export interface Star extends NamedObject, EquatorialPosition {
  kind: 'star';
  hip: number;
  /** Row of the star table. T Coronae Borealis is too faint to have one. */
  starIndex?: number;
  hasProperName: boolean;
  /** Bayer, Flamsteed, variable-star or HIP designation, such as `α CMa`. */
  designation: string;
  constellationCode: string;
  /** Multiplied by cos(declination). */
  properMotionRaMasPerYear: number;
  properMotionDecMasPerYear: number;
  magnitude: number;
  /** B-V. */
  colorIndex: number;
  spectralType?: string;
  parallaxMas?: number;
  parallaxErrorMas?: number;
  /** Undefined when the parallax is missing or no larger than its error. */
  distanceLy?: number;
  distanceProvenance: Provenance;
}

/** Its position is the centre of its line figure. */
export interface Constellation extends NamedObject, EquatorialPosition {
  kind: 'constellation';
  /** IAU abbreviation, such as `Ori`. */
  code: string;
  /** English translation of the Latin name, such as `Hunter`. */
  meaning: string;
  genitive: string;
  /** 1 for the most prominent, to 3. */
  rank: number;
  labelPosition: EquatorialPosition;
  /** Star table rows, two per line segment. */
  segmentStarIndexes: readonly number[];
}

export interface Asterism extends NamedObject, EquatorialPosition {
  kind: 'asterism';
  code: string;
  /** Star table rows, two per line segment. */
  segmentStarIndexes: readonly number[];
}

export type DeepSkyType =
  | 'spiralGalaxy'
  | 'lenticularGalaxy'
  | 'ellipticalGalaxy'
  | 'irregularGalaxy'
  | 'starburstGalaxy'
  | 'globularCluster'
  | 'openCluster'
  | 'nebula'
  | 'planetaryNebula'
  | 'supernovaRemnant'
  | 'starCloud'
  | 'starGroup';

export interface DeepSkyObject extends NamedObject, EquatorialPosition {
  kind: 'deepSky';
  code: string;
  type: DeepSkyType;
  hasProperName: boolean;
  /** Such as `M31` or `NGC 5139`. */
  designation: string;
  /** The NGC or IC number of a Messier object, or an empty string. */
  otherDesignation: string;
  constellationCode: string;
  magnitude: number;
  majorAxisArcmin: number;
  minorAxisArcmin: number;
  /** An estimate. Undefined for a chance alignment of stars. */
  distanceLy?: number;
}

/** Heliocentric equatorial J2000 state, extrapolated linearly from `epochMs`. */
export interface Spacecraft extends NamedObject {
  kind: 'spacecraft';
  constellationCode: string;
  epochMs: number;
  positionAu: readonly [number, number, number];
  velocityAuPerYear: readonly [number, number, number];
  launchTimeMs: number;
  /** The linear model is invalid before this instant, so earlier skies omit the spacecraft. */
  validFromMs: number;
}

/** A fixed target that no eye can see. */
export interface InvisibleObject extends NamedObject, EquatorialPosition {
  kind: 'invisible';
  type: 'blackHole' | 'deepField';
  constellationCode: string;
  distanceLy?: number;
}

export interface CalendarDay {
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Its position is the radiant at the peak. Solar longitudes refer to the J2000 equinox. */
export interface MeteorShower extends NamedObject, EquatorialPosition {
  kind: 'shower';
  /** IAU code, such as `PER`. */
  code: string;
  activeFrom: CalendarDay;
  activeUntil: CalendarDay;
  peakSolarLongitudeDeg: number;
  peakZhr: number;
  populationIndex: number;
  /** Radiant drift in degrees per degree of solar longitude. */
  rightAscensionDrift: number;
  declinationDrift: number;
  speedKmPerSec: number;
  /** B in `ZHR = peakZhr * 10^(-B * |solar longitude - peak|)`. */
  slopeBeforePeak: number;
  slopeAfterPeak: number;
  parentBody?: string;
}

export type SkyObject =
  | SolarSystemBody
  | GalileanMoonObject
  | Star
  | Constellation
  | Asterism
  | DeepSkyObject
  | Spacecraft
  | InvisibleObject
  | MeteorShower;

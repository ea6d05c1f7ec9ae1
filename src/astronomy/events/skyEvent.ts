import type {
  GlobalEclipse,
  GlobalPlanetEvent,
  GlobalShowerPeak,
} from '../../catalog/globalEvents';
import type { HorizontalCoordinates } from '../directions';
import type { Observer } from '../observer';
import type { SkyDarkness } from '../skyBrightness';

import type { EclipseKind, LocalEclipse } from './localEclipse';

export interface EventConditions {
  observer: Observer;
  skyDarkness: SkyDarkness;
}

/** When and where one observer should look. */
export interface Viewing extends HorizontalCoordinates {
  timeMs: number;
  objectId: string;
}

export interface EclipseEvent extends GlobalEclipse {
  viewing: Viewing;
  local: LocalEclipse;
  /** The deepest phase above this observer's horizon. */
  visibleKind: EclipseKind;
}

/** Rates are the shower's meteors an hour, for one observer. */
export interface ShowerHour {
  timeMs: number;
  rate: number;
  /** The rate that the same sky would give without the Moon. */
  moonlessRate: number;
}

export interface ShowerEvent extends GlobalShowerPeak {
  viewing: Viewing;
  /** The dark hours of the night nearest to the peak. */
  hours: ShowerHour[];
  bestRate: number;
  /** The best rate of that night at a dark site, with the same Moon. */
  darkSiteRate: number;
  moonIlluminatedFraction: number;
  moonInterference: 'none' | 'moderate' | 'strong';
}

/** `separationDeg` of a conjunction is that at the viewing time. */
export interface PlanetEvent extends GlobalPlanetEvent {
  viewing: Viewing;
  magnitude: number;
}

/** A global event with its circumstances for one observer. `timeMs` identifies it. */
export type SkyEvent = EclipseEvent | ShowerEvent | PlanetEvent;

import type { LocalizedText } from '../text/language';

export const PROVENANCES = ['measured', 'computed', 'estimated', 'debated'] as const;

export type Provenance = (typeof PROVENANCES)[number];

/** A publication, catalogue or service that figures come from. */
export interface Source {
  title: string;
  /** What the app takes from it. */
  contribution: LocalizedText;
  url: string;
}

/** How one kind of figure is obtained, and how far it can be trusted. */
export interface Method {
  provenance: Provenance;
  description: LocalizedText;
  /** A few words, such as "Within a factor of two". */
  certainty: LocalizedText;
  /** What limits the certainty. */
  caveat?: LocalizedText;
  sources: readonly [Source, ...Source[]];
}

/** The value of a `time` or `date` figure is an epoch instant in milliseconds. */
export type Quantity =
  | { unit: 'time' | 'date'; value: number; timeZone: string }
  | {
      unit:
        | 'count'
        | 'degrees'
        | 'fraction'
        | 'kilometers'
        | 'kilometersPerHour'
        | 'lightYears'
        | 'magnitude'
        | 'meters'
        | 'ratio'
        | 'seconds'
        | 'squareCentimeters';
      value: number;
      /** Overrides the unit's default precision. */
      fractionDigits?: number;
    };

/** A scientific number. It cannot be built, and so cannot be shown, without a source. */
export type Figure = Quantity & {
  /** Completes the value to a phrase: "photons a second, from Jupiter to your eye". */
  caption: LocalizedText;
  method: Method;
  /** The interval that the true value is expected in, in the figure's unit. */
  range?: readonly [number, number];
  /** The inputs of the computation, and related values, that How We Know lists. */
  inputs?: readonly (Quantity & { caption: LocalizedText })[];
  /** The object whose picture How We Know shows. */
  objectId?: string;
  /** The instant of that picture, if it is not the one that the sky view shows. */
  pictureTimeMs?: number;
};

import { MoonPhase } from 'astronomy-engine';

import { toEngineTime } from './engineInput';

export type MoonPhaseName =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

/** Upper bounds of elongation. A principal phase lasts 12 degrees (about a day) to either side. */
const PHASE_BOUNDS: readonly [number, MoonPhaseName][] = [
  [12, 'new'],
  [78, 'waxingCrescent'],
  [102, 'firstQuarter'],
  [168, 'waxingGibbous'],
  [192, 'full'],
  [258, 'waningGibbous'],
  [282, 'lastQuarter'],
  [348, 'waningCrescent'],
];

export function getMoonPhaseName(timeMs: number): MoonPhaseName {
  const elongationDeg = MoonPhase(toEngineTime(timeMs));
  return PHASE_BOUNDS.find(([boundDeg]) => elongationDeg < boundDeg)?.[1] ?? 'new';
}

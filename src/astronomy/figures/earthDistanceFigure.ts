import type { Figure } from '../../catalog/figure';
import type { SkyObject } from '../../catalog/skyObject';
import { computeObjectPosition } from '../objectPosition';

import { createDistanceFigure } from './distanceFigures';

/** From the pole, the Moon's distance is within 1% of its distance from Earth's centre. */
const NORTH_POLE = { latitudeDeg: 90, longitudeDeg: 0, elevationM: 0 };

/** The distance of `object`, for a record that stores an instant but no position. */
export function createEarthDistanceFigure(object: SkyObject, timeMs: number): Figure | null {
  const figure = createDistanceFigure(object, computeObjectPosition(object, timeMs, NORTH_POLE));
  if (!figure || object.kind !== 'moon') return figure;
  return {
    ...figure,
    method: { ...figure.method, certainty: { en: 'Within 2%', tr: 'Hata payı %2' } },
  };
}

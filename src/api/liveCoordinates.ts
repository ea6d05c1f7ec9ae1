/** The decimals of a coordinate that may leave the phone: about 1 km and about 10 km. */
export const COORDINATE_DECIMALS = { weather: 2, planes: 1 } as const;

/** Rounds a coordinate to a fixed-decimal string, with no exponent and no negative zero. */
export function roundCoordinate(coordinateDeg: number, decimalCount: number): string {
  if (!(Math.abs(coordinateDeg) <= 180)) {
    throw new RangeError('coordinateDeg must be a number from -180 to 180');
  }
  // The first pass turns -0.04 into -0, which the second prints without a sign.
  return Number(coordinateDeg.toFixed(decimalCount)).toFixed(decimalCount);
}

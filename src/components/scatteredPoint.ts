/** Steps by these irrational ratios fill a square evenly without a visible grid. */
const STEP_X = 0.7549;
const STEP_Y = 0.5698;

/** A repeatable position in the unit square, for the stars of a decorative drawing. */
export function getScatteredPoint(index: number): { x: number; y: number } {
  return { x: (index * STEP_X) % 1, y: (index * STEP_Y) % 1 };
}

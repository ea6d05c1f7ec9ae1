import encodedRows from '../../assets/map/skyDarkness.json';

/**
 * The sky-darkness grid is equirectangular, from 90° N and 180° W, with one string per row.
 * A cell is one letter of `DARKNESS_BY_SYMBOL`: upper case on land, lower case on water or a coast.
 * A number after a letter is the length of its run.
 */
const DARKNESS_BY_SYMBOL = { c: 'city', s: 'suburb', r: 'rural', d: 'dark' } as const;
const DARK_LAND_SYMBOL = 'D';
const ROW_COUNT = encodedRows.length;
const COLUMN_COUNT = 2 * ROW_COUNT;

export const GRID_CELL_SIZE_DEG = 180 / ROW_COUNT;

type DarknessSymbol = keyof typeof DARKNESS_BY_SYMBOL;

function decodeRowAt(latitudeDeg: number): string {
  if (!(Math.abs(latitudeDeg) <= 90)) {
    throw new RangeError(`latitudeDeg must be between -90 and 90, got ${latitudeDeg}.`);
  }
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((90 - latitudeDeg) / GRID_CELL_SIZE_DEG));
  return encodedRows[rowIndex]!.replace(/(\D)(\d+)/g, (_, symbol: string, runLength: string) =>
    symbol.repeat(Number(runLength)),
  );
}

function toColumnIndex(longitudeDeg: number): number {
  if (!(Math.abs(longitudeDeg) <= 180)) {
    throw new RangeError(`longitudeDeg must be between -180 and 180, got ${longitudeDeg}.`);
  }
  return Math.floor((longitudeDeg + 180) / GRID_CELL_SIZE_DEG) % COLUMN_COUNT;
}

/** The class of the moonless sky, from satellite night lights and town sizes, in 20 km cells. */
export function estimateSkyDarkness(
  latitudeDeg: number,
  longitudeDeg: number,
): (typeof DARKNESS_BY_SYMBOL)[DarknessSymbol] {
  const symbol = decodeRowAt(latitudeDeg).charAt(toColumnIndex(longitudeDeg));
  return DARKNESS_BY_SYMBOL[symbol.toLowerCase() as DarknessSymbol];
}

/**
 * The central longitude of the dark land cell on the parallel `latitudeDeg` that is nearest to
 * `longitudeDeg`, or null if the parallel has none.
 */
export function findDarkLandLongitudeDeg(latitudeDeg: number, longitudeDeg: number): number | null {
  // Three copies of the row let both searches cross the date line.
  const cells = decodeRowAt(latitudeDeg).repeat(3);
  const startIndex = COLUMN_COUNT + toColumnIndex(longitudeDeg);
  const eastIndex = cells.indexOf(DARK_LAND_SYMBOL, startIndex);
  if (eastIndex === -1) return null;
  const westIndex = cells.lastIndexOf(DARK_LAND_SYMBOL, startIndex);
  const nearestIndex = eastIndex - startIndex <= startIndex - westIndex ? eastIndex : westIndex;
  return ((nearestIndex % COLUMN_COUNT) + 0.5) * GRID_CELL_SIZE_DEG - 180;
}

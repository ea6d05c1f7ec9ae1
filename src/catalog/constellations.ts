import asterismRows from '../../assets/catalog/asterisms.json';
import constellationRows from '../../assets/catalog/constellations.json';

import type { Asterism, Constellation } from './skyObject';

export const CONSTELLATIONS: readonly Constellation[] = constellationRows.map((row) => ({
  ...row,
  kind: 'constellation',
  id: `constellation-${row.code}`,
}));

export const ASTERISMS: readonly Asterism[] = asterismRows.map((row) => ({
  ...row,
  kind: 'asterism',
  id: `asterism-${row.code}`,
}));

/** Looks up an IAU abbreviation such as `Ori`. */
export function getConstellation(code: string): Constellation {
  const constellation = CONSTELLATIONS.find((candidate) => candidate.code === code);
  if (!constellation) throw new RangeError(`code "${code}" is not an IAU constellation.`);
  return constellation;
}

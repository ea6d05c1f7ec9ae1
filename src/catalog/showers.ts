import showerRows from './showerTable.json';
import type { MeteorShower } from './skyObject';

/**
 * Dates, peaks and rates follow the IMO Meteor Shower Calendar, radiant drift the Global Meteor
 * Network, and slopes Jenniskens (1994) and NASA's Meteoroid Environment Office.
 */
export const METEOR_SHOWERS: readonly MeteorShower[] = showerRows.map((row) => ({
  ...row,
  kind: 'shower',
  id: `shower-${row.code}`,
}));

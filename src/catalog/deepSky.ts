import deepSkyRows from '../../assets/catalog/deepSky.json';

import type { DeepSkyObject, DeepSkyType } from './skyObject';

/** The 110 Messier objects, then the bright objects that Messier did not list. */
export const DEEP_SKY_OBJECTS: readonly DeepSkyObject[] = deepSkyRows.map((row) => ({
  ...row,
  kind: 'deepSky',
  id: `dso-${row.code}`,
  type: row.type as DeepSkyType,
}));

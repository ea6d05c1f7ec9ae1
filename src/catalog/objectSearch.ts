import searchData from '../../assets/catalog/objectSearch.json';

import { createQueryKey, searchKeyIndex } from './keyIndex';
import { getElement } from './lookup';
import { getSkyObject } from './objects';
import type { SkyObject } from './skyObject';
import { getStar } from './stars';

/** Matches names, designations and aliases of both languages. Returns at most 50, best first. */
export function searchObjects(query: string): SkyObject[] {
  const key = createQueryKey(query).replace(/^the /, '');
  return searchKeyIndex(searchData.index, key).flatMap((entryIndex) => {
    // An entry is a star table row or an object id.
    const entry = getElement(searchData.entries, entryIndex);
    return typeof entry === 'number' ? getStar(entry) : (getSkyObject(entry) ?? []);
  });
}

import searchData from '../../assets/catalog/townSearch.json';
import { createSearchKey } from '../text/searchKey';

import {
  createQueryKey,
  findExactMatches,
  findPrefixMatches,
  mergeMatches,
  searchKeyIndex,
} from './keyIndex';
import { getElement } from './lookup';
import { getTownAtIndex, type Town } from './towns';

const COUNTRY_ALIASES: Record<string, string> = { GB: 'UK', US: 'USA', TR: 'Turkey' };
const MAX_QUALIFIER_WORD_COUNT = 3;

function toTownIndex(aliasIndex: number): number {
  return getElement(searchData.aliasTownIndexes, aliasIndex);
}

/** Towns with `key` as their name or alias, most populous first. */
function findNamedTowns(key: string): number[] {
  return [
    ...findExactMatches(searchData.names, key),
    ...findExactMatches(searchData.aliases, key).map(toTownIndex),
  ].sort((a, b) => a - b);
}

function isInArea({ region, countryName, countryCode }: Town, areaKey: string): boolean {
  return [
    region,
    countryName.en,
    countryName.tr,
    countryCode,
    COUNTRY_ALIASES[countryCode] ?? '',
  ].some((areaName) => createSearchKey(areaName).startsWith(areaKey));
}

/** Reads `key` as a town followed by its region or country, as in "Paris, Texas". */
function findQualifiedTowns(key: string): number[] {
  const words = key.split(' ');
  const minNameWordCount = Math.max(1, words.length - MAX_QUALIFIER_WORD_COUNT);
  for (let wordCount = words.length - 1; wordCount >= minNameWordCount; wordCount--) {
    const areaKey = words.slice(wordCount).join(' ');
    const townIndexes = findNamedTowns(words.slice(0, wordCount).join(' '));
    if (townIndexes.length > 0) {
      return townIndexes.filter((townIndex) => isInArea(getTownAtIndex(townIndex), areaKey));
    }
  }
  return [];
}

function findFullyNamedTowns(key: string): number[] {
  const namedTowns = findNamedTowns(key);
  return namedTowns.length > 0 ? namedTowns : findQualifiedTowns(key);
}

/** The leading results of `searchTowns` that `query` names in full, without its slower typo scan. */
export function findTownsByName(query: string): Town[] {
  const key = createQueryKey(query);
  return key ? mergeMatches(findFullyNamedTowns(key)).map(getTownAtIndex) : [];
}

/**
 * Matches names, and local or foreign names of large towns. Returns at most 50, best first. Among
 * the towns that an unfinished name matches, those in `homeTimeZone` come first.
 */
export function searchTowns(query: string, homeTimeZone?: string): Town[] {
  const key = createQueryKey(query);
  if (!key) return [];
  const homeTowns = findPrefixMatches(searchData.names, key).filter(
    (townIndex) => getTownAtIndex(townIndex).timeZone === homeTimeZone,
  );
  return mergeMatches(
    findFullyNamedTowns(key),
    homeTowns,
    searchKeyIndex(searchData.names, key),
    findPrefixMatches(searchData.aliases, key).map(toTownIndex),
  ).map(getTownAtIndex);
}

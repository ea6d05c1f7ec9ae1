import { createSearchKey } from '../text/searchKey';

import { getElement } from './lookup';

const SEPARATOR = '|';
const MAX_QUERY_LENGTH = 200;
const MIN_TYPO_QUERY_LENGTH = 4;

export const MAX_RESULT_COUNT = 50;

/**
 * The search keys of many entries in one string, `|key|key||key|`, which the engine's native
 * `indexOf` scans without any parsing. Entries are in rank order, so the first matches are the best.
 */
export interface KeyIndex {
  text: string;
  /** Offset in `text` at which each entry starts. */
  offsets: readonly number[];
}

export function createKeyIndex(namesByEntry: readonly (readonly string[])[]): KeyIndex {
  const offsets: number[] = [];
  let text = '';
  for (const names of namesByEntry) {
    const keys = [...new Set(names.map(createSearchKey))].filter(Boolean);
    offsets.push(text.length);
    text += SEPARATOR + keys.join(SEPARATOR) + SEPARATOR;
  }
  return { text, offsets };
}

/** The search key of typed text. Empty when it is too long to be a name or has no letters. */
export function createQueryKey(query: string): string {
  const trimmedQuery = query.trim();
  return trimmedQuery.length > MAX_QUERY_LENGTH ? '' : createSearchKey(trimmedQuery);
}

function findEntryIndex({ offsets }: KeyIndex, textOffset: number): number {
  let low = 0;
  let high = offsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (getElement(offsets, middle) <= textOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The first entries that contain `substring`, up to the result limit. */
export function findEntries(index: KeyIndex, substring: string): number[] {
  const entryIndexes: number[] = [];
  let textOffset = index.text.indexOf(substring);
  while (textOffset >= 0 && entryIndexes.length < MAX_RESULT_COUNT) {
    const entryIndex = findEntryIndex(index, textOffset);
    entryIndexes.push(entryIndex);
    textOffset = index.text.indexOf(substring, index.offsets[entryIndex + 1] ?? Infinity);
  }
  return entryIndexes;
}

export function findExactMatches(index: KeyIndex, key: string): number[] {
  return findEntries(index, SEPARATOR + key + SEPARATOR);
}

export function findPrefixMatches(index: KeyIndex, key: string): number[] {
  return findEntries(index, SEPARATOR + key);
}

/** Entries in which a word other than the first starts with `key`. */
function findInnerWordMatches(index: KeyIndex, key: string): number[] {
  return findEntries(index, ` ${key}`);
}

/**
 * Compares `key` with the key at `startOffset`, allowing one substituted, extra, missing or
 * transposed character. Returns the offset after the longest match, or -1.
 */
function matchWithOneTypo(text: string, startOffset: number, key: string): number {
  let commonLength = 0;
  while (commonLength < key.length && key[commonLength] === text[startOffset + commonLength]) {
    commonLength++;
  }
  const offset = startOffset + commonLength;
  const endOffset = startOffset + key.length;
  const remainder = key.slice(commonLength + 1);
  if (text[offset] !== SEPARATOR) {
    if (text.startsWith(key.slice(commonLength), offset + 1)) return endOffset + 1;
    if (text.startsWith(remainder, offset + 1)) return endOffset;
    const isTransposed = text[offset] === remainder[0] && text[offset + 1] === key[commonLength];
    if (isTransposed && text.startsWith(remainder.slice(1), offset + 2)) return endOffset;
  }
  return text.startsWith(remainder, offset) ? endOffset - 1 : -1;
}

/**
 * Offsets of the keys that can be one typo from `key`. Such a key either starts with the first
 * two characters of `key` or contains its remainder unchanged.
 */
function listTypoCandidates(text: string, key: string): number[] {
  const startOffsets = new Set<number>();
  const addCandidates = (substring: string, keyOffsets: number[]): void => {
    for (
      let offset = text.indexOf(substring);
      offset >= 0;
      offset = text.indexOf(substring, offset + 1)
    ) {
      for (const keyOffset of keyOffsets) {
        if (text[offset - keyOffset - 1] === SEPARATOR) startOffsets.add(offset - keyOffset);
      }
    }
  };
  addCandidates(SEPARATOR + key.slice(0, 2), [-1]);
  addCandidates(key.slice(2), [1, 2, 3]);
  // Transposing the second and third characters changes both parts.
  addCandidates(key.charAt(0) + key.charAt(2) + key.charAt(1), [0]);
  return [...startOffsets];
}

/**
 * Entries one typo from `key`: those that match to the end of a key or word, or, when
 * `allowsPrefix` is set and there are none, those that match a prefix.
 */
function findTypoMatches(index: KeyIndex, key: string, allowsPrefix: boolean): number[] {
  // A designation with another digit is another object.
  if (key.length < MIN_TYPO_QUERY_LENGTH || /\d/.test(key)) return [];
  const keyOffsets: number[] = [];
  const wordOffsets: number[] = [];
  const prefixOffsets: number[] = [];
  for (const startOffset of listTypoCandidates(index.text, key)) {
    const endOffset = matchWithOneTypo(index.text, startOffset, key);
    if (endOffset < 0) continue;
    const nextCharacter = index.text[endOffset];
    if (nextCharacter === SEPARATOR) keyOffsets.push(startOffset);
    else if (nextCharacter === ' ') wordOffsets.push(startOffset);
    else if (allowsPrefix) prefixOffsets.push(startOffset);
  }
  const hasWholeMatch = keyOffsets.length + wordOffsets.length > 0;
  return (hasWholeMatch ? [keyOffsets, wordOffsets] : [prefixOffsets])
    .flatMap((offsets) => offsets.sort((a, b) => a - b))
    .slice(0, MAX_RESULT_COUNT)
    .map((offset) => findEntryIndex(index, offset));
}

/** Concatenates ranked lists of entry indexes, without duplicates, up to the result limit. */
export function mergeMatches(...matchLists: number[][]): number[] {
  return [...new Set(matchLists.flat())].slice(0, MAX_RESULT_COUNT);
}

/** Entry indexes by rank: whole keys, key prefixes, inner words, then keys one typo away. */
export function searchKeyIndex(index: KeyIndex, key: string): number[] {
  if (!key) return [];
  const exactMatches = findExactMatches(index, key);
  const matches = mergeMatches(
    exactMatches,
    findPrefixMatches(index, key),
    findInnerWordMatches(index, key),
  );
  if (exactMatches.length > 0 || matches.length === MAX_RESULT_COUNT) return matches;
  return mergeMatches(matches, findTypoMatches(index, key, matches.length === 0));
}

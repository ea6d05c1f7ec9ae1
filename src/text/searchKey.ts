const GREEK_LETTER_NAMES = (
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho ' +
  'sigma sigma tau upsilon phi chi psi omega'
).split(' ');

/** Latin letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'e',
  ǝ: 'e',
};

/** The English name of a lower-case Greek letter: `α` gives `alpha`. */
export function getGreekLetterName(letter: string): string | undefined {
  return GREEK_LETTER_NAMES[letter.charCodeAt(0) - 'α'.charCodeAt(0)];
}

/**
 * Folds `text` to lower-case ASCII words separated by single spaces. Diacritics and apostrophes
 * are dropped, Greek letters are spelled out, and digits are split from letters (`M31` is `m 31`).
 */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/[α-ω]/g, (letter) => ` ${getGreekLetterName(letter)} `)
    .replace(/[^a-z0-9]/g, (character) => LETTER_REPLACEMENTS[character] ?? ' ')
    .replace(/\d+/g, ' $& ')
    .replace(/ +/g, ' ')
    .trim();
}

/** The length of the prefix of `name` that folds to `key`, or 0 when there is none. */
export function measureMatchingPrefix(name: string, key: string): number {
  if (!key || !createSearchKey(name).startsWith(key)) return 0;
  let length = 1;
  while (createSearchKey(name.slice(0, length)).length < key.length) length++;
  return length;
}

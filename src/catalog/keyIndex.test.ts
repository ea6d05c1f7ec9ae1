import fc from 'fast-check';

import { createKeyIndex, searchKeyIndex } from './keyIndex';

const search = (names, key) =>
  searchKeyIndex(createKeyIndex(names.map((name) => [name])), key).map((index) => names[index]);

describe('searchKeyIndex', () => {
  it('ranks a whole key, then a prefix, then an inner word', () => {
    expect(search(['new york', 'yorkton', 'york'], 'york')).toEqual([
      'york',
      'yorkton',
      'new york',
    ]);
  });

  it('keeps the order of the entries within a rank', () => {
    expect(search(['santiago', 'sanaa'], 'san')).toEqual(['santiago', 'sanaa']);
  });

  it('lists an entry once when several of its keys match', () => {
    expect(searchKeyIndex(createKeyIndex([['Moon', 'Moons']]), 'moo')).toEqual([0]);
  });

  it('adds no typo matches to an exact match', () => {
    expect(search(['mars', 'mira', 'maia'], 'mira')).toEqual(['mira']);
  });

  it('rejects two typos', () => {
    expect(search(['jupiter'], 'jpitr')).toEqual([]);
  });

  it('does not match across two keys', () => {
    expect(searchKeyIndex(createKeyIndex([['vega', 'lyra']]), 'vegalyra')).toEqual([]);
  });

  it('finds a name after any one edit', () => {
    const edits = [
      (name, index, letter) => name.slice(0, index) + letter + name.slice(index + 1),
      (name, index, letter) => name.slice(0, index) + letter + name.slice(index),
      (name, index) => name.slice(0, index) + name.slice(index + 1),
      (name, index) =>
        name.slice(0, index) + name.charAt(index + 1) + name.charAt(index) + name.slice(index + 2),
    ];
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-e]{5,9}$/),
        fc.constantFrom(...edits),
        fc.nat(9),
        fc.constantFrom(...'abcde'),
        (name, applyEdit, index, letter) => {
          expect(search(['zzz', name], applyEdit(name, index, letter))).toEqual([name]);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

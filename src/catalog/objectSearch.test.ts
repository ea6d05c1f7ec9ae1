import fc from 'fast-check';

import { searchObjects } from './objectSearch';
import { NON_STELLAR_OBJECTS } from './objects';
import { getStar, NAMED_STARS } from './stars';

const searchIds = (query) => searchObjects(query).map(({ id }) => id);

describe('searchObjects', () => {
  it.each([
    ['α CMa', 'hip-32349'],
    ['alpha cma', 'hip-32349'],
    ['Alpha Canis Majoris', 'hip-32349'],
    ['9 CMa', 'hip-32349'],
    ['HIP32349', 'hip-32349'],
    ['HD 48915', 'hip-32349'],
    ['akyıldız', 'hip-32349'],
    ['alpha centauri', 'hip-71683'],
    ['leo', 'constellation-Leo'],
    ['bootes', 'constellation-Boo'],
    ['m 31', 'dso-M31'],
    ['M3', 'dso-M3'],
    ['ngc 224', 'dso-M31'],
    ['big dipper', 'asterism-BigDipper'],
    ['ülker', 'dso-M45'],
    ['ikizler', 'constellation-Gem'],
    ['İKİZLER', 'constellation-Gem'],
    ['IKIZLER', 'constellation-Gem'],
    ['kutup yildizi', 'hip-11767'],
    ['north star', 'hip-11767'],
    ['  the Moon ', 'moon'],
    ['jup', 'jupiter'],
    ['io', 'io'],
    ['ganimet', 'ganymede'],
    ['jupiter’s moons', 'io'],
    ['t crb', 'hip-78322'],
    ['kara delik', 'sagittarius-a-star'],
  ])('ranks the object of "%s" first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['jupter', 'jupiter'],
    ['saturnn', 'saturn'],
    ['siruis', 'hip-32349'],
    ['mras', 'mars'],
    ['wega', 'hip-91262'],
    ['betelgu', 'hip-27989'],
  ])('accepts the typo in "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('does not treat another catalogue number as a typo', () => {
    expect(searchIds('m 111')).toEqual([]);
  });

  it('finds every named object by its name in both languages', () => {
    const objects = [
      ...NON_STELLAR_OBJECTS,
      ...NAMED_STARS.map(({ starIndex }) => getStar(starIndex)),
    ];
    const missingObjects = objects.filter(
      ({ id, name }) => ![name.en, name.tr].every((query) => searchIds(query).includes(id)),
    );
    expect(missingObjects).toEqual([]);
  });

  it('returns at most 50 results', () => {
    expect(searchIds('a')).toHaveLength(50);
  });

  it.each([
    ['empty', ''],
    ['blank', '   '],
    ['10,000-character', 'a'.repeat(10_000)],
    ['emoji', '🌌🔭'],
    ['punctuation', '|.*('],
  ])('returns nothing for a(n) %s query', (_, query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns distinct objects for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1 },
    );
  });
});

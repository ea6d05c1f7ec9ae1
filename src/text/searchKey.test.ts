import fc from 'fast-check';

import { createSearchKey, measureMatchingPrefix } from './searchKey';

describe('createSearchKey', () => {
  it.each([
    ['İKİZLER', 'ikizler'],
    ['Kutup Yıldızı', 'kutup yildizi'],
    ['Boötes', 'bootes'],
    ['Łódź', 'lodz'],
    ['Orion’s Belt', 'orions belt'],
    ['α¹ Cen', 'alpha 1 cen'],
    ['Ω Cen', 'omega cen'],
    [' M31 ', 'm 31'],
  ])('folds "%s" to "%s"', (text, expectedKey) => {
    expect(createSearchKey(text)).toBe(expectedKey);
  });

  it('gives only lower-case ASCII words for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(createSearchKey(text)).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
      }),
      { seed: 1 },
    );
  });
});

describe('measureMatchingPrefix', () => {
  it.each([
    ['İzmir', 'iz', 2],
    ['Gießen', 'giess', 4],
    ['St. Louis', 'st l', 5],
    ['London', 'londra', 0],
    ['London', '', 0],
  ])('finds that "%s" matches "%s" for %i characters', (name, key, expectedLength) => {
    expect(measureMatchingPrefix(name, key)).toBe(expectedLength);
  });
});

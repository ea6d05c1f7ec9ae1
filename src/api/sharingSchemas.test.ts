import fc from 'fast-check';

import { countCharacters } from '../text/graphemes';

import { labelSchema, messageSchema, TEXT_LIMITS } from './sharingSchemas';

const OPTIONS = { seed: 1, numRuns: 300 };

const edgeCaseUnits = fc.constantFrom(...'aİ \t\n\r\0\u0301\u200D', '\uD83D', '\uDC69', '👨‍👩‍👧');
const texts = fc.oneof(
  fc.string({ unit: edgeCaseUnits }),
  fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
);

describe.each([
  ['label', labelSchema],
  ['message', messageSchema],
])('an accepted %s', (name, schema) => {
  const acceptedTexts = texts
    .map((text) => schema.safeParse(text).data)
    .filter((text) => text !== undefined);

  test('is within its limit', () => {
    const property = fc.property(acceptedTexts, (text) => {
      expect(countCharacters(text)).toBeLessThanOrEqual(TEXT_LIMITS[name]);
    });
    fc.assert(property, OPTIONS);
  });

  test('has no NUL or unpaired surrogate, which PostgreSQL cannot store', () => {
    const property = fc.property(acceptedTexts, (text) => {
      expect(text.toWellFormed().replaceAll('\0', '')).toBe(text);
    });
    fc.assert(property, OPTIONS);
  });
});

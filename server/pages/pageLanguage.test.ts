import fc from 'fast-check';

import { LANGUAGES } from '../../src/text/language';

import { selectPageLanguage } from './pageLanguage';

const OPTIONS = { seed: 1, numRuns: 2000 };

test('selects a supported language for any header', () => {
  const tokens = fc.constantFrom('tr', 'en', 'TR', 'de', '*', '-', ',', ';', 'q=', '0', '.5', ' ');
  const headers = fc.oneof(fc.string(), fc.string({ unit: tokens }));
  const property = fc.property(headers, (header) => {
    expect(LANGUAGES).toContain(selectPageLanguage(header));
  });
  fc.assert(property, OPTIONS);
});

test('selects the first supported language of a browser’s list', () => {
  const tags = fc.shuffledSubarray(
    ['tr', 'tr-TR', 'en', 'en-US', 'de-DE', 'zh-Hans-CN', 'es-419'],
    {
      minLength: 1,
    },
  );
  const property = fc.property(tags, (preferredTags) => {
    const header = preferredTags
      .map((tag, index) => (index === 0 ? tag : `${tag};q=0.${10 - index}`))
      .join(',');
    const expectedLanguage = preferredTags
      .map((tag) => tag.slice(0, 2))
      .find((language) => LANGUAGES.includes(language));
    expect(selectPageLanguage(header)).toBe(expectedLanguage ?? 'en');
  });
  fc.assert(property, OPTIONS);
});

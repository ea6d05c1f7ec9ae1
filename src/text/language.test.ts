import { resolveLanguage, toUpperCase } from './language';

test('resolves a regional Turkish tag to Turkish', () => {
  expect(resolveLanguage('tr-TR')).toBe('tr');
});

test('falls back to English for an unsupported language', () => {
  expect(resolveLanguage('de-DE')).toBe('en');
});

test('keeps dotted and dotless i apart in Turkish capitals', () => {
  expect(toUpperCase('Jüpiter yıldızı', 'tr')).toBe('JÜPİTER YILDIZI');
});

test('drops the dot of i in English capitals', () => {
  expect(toUpperCase('Jupiter', 'en')).toBe('JUPITER');
});

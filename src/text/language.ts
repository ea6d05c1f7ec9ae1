export const LANGUAGES = ['en', 'tr'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A text that is data rather than interface, such as an object's name. */
export type LocalizedText = Record<Language, string>;

/** Maps a BCP 47 tag such as `tr-TR` to a supported language, falling back to English. */
export function resolveLanguage(languageTag: string): Language {
  return /^tr\b/i.test(languageTag) ? 'tr' : 'en';
}

/** Upper-cases by the rules of `language`: Turkish keeps the dot on i (JÜPİTER). */
export function toUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();
}

export function capitalize(text: string, language: Language): string {
  return toUpperCase(text.slice(0, 1), language) + text.slice(1);
}

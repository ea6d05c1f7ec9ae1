import { LOCALES } from './formatDateTime';
import type { Language, LocalizedText } from './language';

// Hermes on iOS has no compact notation.
const SCALES: readonly { threshold: number; word: LocalizedText }[] = [
  { threshold: 1e18, word: { en: 'quintillion', tr: 'kentilyon' } },
  { threshold: 1e15, word: { en: 'quadrillion', tr: 'katrilyon' } },
  { threshold: 1e12, word: { en: 'trillion', tr: 'trilyon' } },
  { threshold: 1e9, word: { en: 'billion', tr: 'milyar' } },
  { threshold: 1e6, word: { en: 'million', tr: 'milyon' } },
];

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Groups thousands, and writes a true minus sign, never before a zero. */
export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  const key = `${language} ${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  const digits = numberFormat.format(Math.abs(value));
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

/** Rounds to `significantDigits` and names large scales: "280,000", "8.6", "1.33 billion". */
export function formatSignificant(
  value: number,
  language: Language,
  significantDigits: number,
): string {
  const rounded = Number(value.toPrecision(significantDigits));
  const scale = SCALES.find(({ threshold }) => Math.abs(rounded) >= threshold);
  const mantissa = Number((rounded / (scale?.threshold ?? 1)).toPrecision(significantDigits));
  const fractionDigits = String(mantissa).split('.')[1]?.length ?? 0;
  const digits = formatNumber(mantissa, language, fractionDigits);
  return scale ? `${digits} ${scale.word[language]}` : digits;
}

import { clamp } from 'es-toolkit';

export const MIN_LIMITING_MAGNITUDE = 1;
export const MAX_LIMITING_MAGNITUDE = 7.5;

/** The first press of a stepper enters this, a suburban sky. */
const INITIAL_LIMITING_MAGNITUDE = 5;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Accepts a decimal point or comma. Returns null unless `text` is a number from 1 to 7.5. */
export function parseLimitingMagnitude(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d+([.,]\d*)?$/.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  const isInRange = value >= MIN_LIMITING_MAGNITUDE && value <= MAX_LIMITING_MAGNITUDE;
  return isInRange ? roundToTenth(value) : null;
}

export function stepLimitingMagnitude(value: number | null, direction: 1 | -1): number {
  if (value === null) return INITIAL_LIMITING_MAGNITUDE;
  return clamp(
    roundToTenth(value + direction / 10),
    MIN_LIMITING_MAGNITUDE,
    MAX_LIMITING_MAGNITUDE,
  );
}

/** The ring and its name by day and at dusk, when the usual gold is too dark against the sky. */
export const DAYLIGHT_GOLD = '#FFE3A3';

const DAYLIGHT_BANDS = [
  { aboveDeg: 8, color: '#6394CA' },
  { aboveDeg: 1, color: '#A9B4C4' },
  { aboveDeg: -5, color: '#E09A5F' },
  { aboveDeg: -11, color: '#3C4F8C' },
  { aboveDeg: -18, color: '#16244C' },
];

/** The colour that stands for the sky on the time scrubber. */
export function getDaylightColor(sunAltitudeDeg: number): string {
  return DAYLIGHT_BANDS.find(({ aboveDeg }) => sunAltitudeDeg > aboveDeg)?.color ?? '#060C20';
}

export { applyOpacity } from './color';
export { durations, radii, sizes, spacing } from './dimensions';
export type { ColorName } from './palettes';
export { defineStyles, ThemeProvider, useTheme } from './ThemeContext';
export { fontFamilies, type TextVariant, typography } from './typography';

export const defaultPalette = {
  background: '#030816',
  surface: '#071225',
  surfaceRaised: '#0B1630',
  accent: '#D9A84E',
  accentHighlight: '#FFF6D6',
  onAccent: '#030816',
  textPrimary: '#F8F4EA',
  textBody: '#C0C6D4',
  textSecondary: '#A8AFBF',
  textCaption: '#8A93A6',
  borderAccent: 'rgba(217, 168, 78, 0.28)',
  borderSubtle: 'rgba(192, 198, 212, 0.12)',
  /** Fill of cards, chips and inputs. */
  fill: 'rgba(255, 255, 255, 0.05)',
  /** Fill of handles, tracks and the selected row of a wheel. */
  fillStrong: 'rgba(255, 255, 255, 0.16)',
  accentFill: 'rgba(217, 168, 78, 0.13)',
  leadCard: '#1B2232',
  glass: 'rgba(7, 18, 37, 0.86)',
  glassEdge: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(3, 8, 22, 0.72)',
  shadow: '#000000',
  success: '#4ADE80',
  warning: '#EF9F27',
  error: '#FF9166',
  info: '#78C8FF',
};

export type Palette = typeof defaultPalette;

export type ColorName = keyof Palette;

/** Green and blue are zero throughout, so that the eye stays adapted to the dark. */
export const nightPalette: Palette = {
  background: '#000000',
  surface: '#0C0000',
  surfaceRaised: '#1A0000',
  accent: '#FF0000',
  accentHighlight: '#FF0000',
  onAccent: '#000000',
  textPrimary: '#FF0000',
  textBody: '#F00000',
  textSecondary: '#E00000',
  textCaption: '#D00000',
  borderAccent: 'rgba(255, 0, 0, 0.35)',
  borderSubtle: 'rgba(255, 0, 0, 0.16)',
  fill: 'rgba(255, 0, 0, 0.05)',
  fillStrong: 'rgba(255, 0, 0, 0.24)',
  accentFill: 'rgba(255, 0, 0, 0.13)',
  leadCard: '#1A0000',
  glass: 'rgba(12, 0, 0, 0.9)',
  glassEdge: 'rgba(255, 0, 0, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.76)',
  shadow: '#000000',
  success: '#FF0000',
  warning: '#FF0000',
  error: '#FF0000',
  info: '#FF0000',
};

// Pass each colour through the theme's `adaptColor`, so that night vision applies to it.

export const LIVE_COLORS = {
  zenith: '#040A1C',
  horizonGlow: '#17295C',
  earth: '#0A1738',
  atmosphere: '#5B9BF0',
  /** The background of the Sun's pictures. */
  space: '#000000',
};

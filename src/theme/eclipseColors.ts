/** Illustration colours of a solar eclipse. Pass each through `adaptColor`. */
export const eclipseColors = {
  sunCenter: '#FFF9E0',
  sunMiddle: '#FFE7A3',
  sunLimb: '#FFAE3D',
  corona: '#E6EEFF',
  moon: '#0B0F1A',
};

/** Illustration colours of the maps. Pass each through `adaptColor`. */
export const mapColors = {
  land: '#0E1B3B',
  coast: '#2A3F70',
  daylight: '#2458B0',
  terminator: '#8FB4F0',
  eclipsePath: '#FF9166',
  darkSite: '#C9D4FF',
};

/** Illustration colours of the Earth and of people's skies. Pass each through `adaptColor`. */
export const momentColors = {
  sea: '#050D22',
  atmosphere: '#2F66D8',
  limb: '#7FB0FF',
  daySky: ['#24509A', '#3E72B8', '#7FA9D6'],
  twilightSky: ['#1F2458', '#6B4672', '#D98246'],
  nightSky: ['#060C22', '#0E1A3E', '#1E3266'],
} as const;

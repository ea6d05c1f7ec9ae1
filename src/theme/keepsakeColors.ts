/** Illustration colours of posters and Year in Light. Pass them through `adaptColor`. */
export const keepsakeColors = {
  posterGlow: '#0C1A3E',
  posterShade: '#02050F',
  moonlight: '#6F8FD8',
  skyZenith: '#060C22',
  skyGlow: { city: '#8A6248', suburb: '#4A4A6A', rural: '#1E3060', dark: '#0E1C44' },
};

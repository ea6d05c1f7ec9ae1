/** Illustration colours of the night sky under each level of light. Pass each through `adaptColor`. */
export const skyGlowColors = {
  city: { zenith: '#22273B', horizon: '#5A4438' },
  suburb: { zenith: '#121A31', horizon: '#35303A' },
  rural: { zenith: '#071026', horizon: '#182240' },
  dark: { zenith: '#02050F', horizon: '#0A1735' },
};

export const darkSky = {};

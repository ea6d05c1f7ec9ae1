import type { darkSky as english } from '../en/darkSky';

export const darkSky: typeof english = {};

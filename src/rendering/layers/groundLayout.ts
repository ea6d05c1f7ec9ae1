// The layout of the ground textures, shared by the asset script and the shader.

/** Far to near. Each crest is fractal noise of `cellCount` cells round the horizon. */
export const RIDGES = [
  { baseDeg: 1.9, amplitudeDeg: 5.4, cellCount: 26, octaveGain: 0.5 },
  { baseDeg: -0.5, amplitudeDeg: 4.6, cellCount: 20, octaveGain: 0.47 },
  { baseDeg: -3.6, amplitudeDeg: 4.6, cellCount: 16, octaveGain: 0.44 },
  { baseDeg: -7.6, amplitudeDeg: 5, cellCount: 13, octaveGain: 0.4 },
  { baseDeg: -13, amplitudeDeg: 7, cellCount: 11, octaveGain: 0.36 },
] as const;

/** The crest texture has one row per ridge; red and green hold a 16-bit fraction of this range. */
export const LOWEST_CREST_DEG = -24;
export const HIGHEST_CREST_DEG = 7.5;
export const CREST_SAMPLE_COUNT = 4096;

/**
 * A strip that repeats along the two near crests, with its bottom row on top. Red is the signed
 * distance to the conifers; green and blue are village lights and their glow.
 */
export const FOREST_WIDTH = 4096;
export const FOREST_HEIGHT = 256;
/** Signed distance, in texels, between the red values 0 and 1. */
export const FOREST_DISTANCE_RANGE = 32;

/** Red is the slope of the rock along the azimuth; green and blue are mist. */
export const RELIEF_WIDTH = 1024;
export const RELIEF_HEIGHT = 512;
/** Degrees of azimuth after which the relief repeats. */
export const RELIEF_SPAN_DEG = 45;

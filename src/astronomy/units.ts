export const RADIANS_PER_DEGREE = Math.PI / 180;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** The Julian year, which also defines the light-year. */
export const YEAR_MS = 365.25 * DAY_MS;

export const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;

export const METERS_PER_FOOT = 0.3048;
export const SPEED_OF_LIGHT_KM_PER_S = 299_792.458;
export const KM_PER_LIGHT_YEAR = (SPEED_OF_LIGHT_KM_PER_S * YEAR_MS) / 1000;

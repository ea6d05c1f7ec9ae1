/** The range of local dates for which a sky can be shown, saved or sent. */
export const MINIMUM_YEAR = 1900;
export const MAXIMUM_YEAR = 2100;

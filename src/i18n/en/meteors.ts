export const meteors = {};

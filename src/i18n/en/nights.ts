export const nights = {};

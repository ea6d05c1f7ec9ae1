export const yearInLight = {};

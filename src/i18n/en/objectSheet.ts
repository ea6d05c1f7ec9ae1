export const objectSheet = {};

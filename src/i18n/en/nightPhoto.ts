export const nightPhoto = {};

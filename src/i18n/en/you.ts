export const you = {};

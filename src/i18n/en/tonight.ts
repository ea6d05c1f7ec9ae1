export const tonight = {};

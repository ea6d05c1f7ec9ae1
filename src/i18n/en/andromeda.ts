export const andromeda = {};

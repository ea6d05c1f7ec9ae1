import type { andromeda as english } from '../en/andromeda';

export const andromeda: typeof english = {};

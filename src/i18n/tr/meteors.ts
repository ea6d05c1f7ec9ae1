import type { meteors as english } from '../en/meteors';

export const meteors: typeof english = {};

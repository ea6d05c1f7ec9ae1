import type { moments as english } from '../en/moments';

export const moments: typeof english = {};

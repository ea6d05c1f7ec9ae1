import type { sky as english } from '../en/sky';

export const sky: typeof english = {};

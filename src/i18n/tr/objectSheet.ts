import type { objectSheet as english } from '../en/objectSheet';

export const objectSheet: typeof english = {};

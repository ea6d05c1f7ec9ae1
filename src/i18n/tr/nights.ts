import type { nights as english } from '../en/nights';

export const nights: typeof english = {};

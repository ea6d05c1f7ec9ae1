import type { you as english } from '../en/you';

export const you: typeof english = {};

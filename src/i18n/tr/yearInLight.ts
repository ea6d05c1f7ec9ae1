import type { yearInLight as english } from '../en/yearInLight';

export const yearInLight: typeof english = {};

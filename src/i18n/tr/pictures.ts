import type { pictures as english } from '../en/pictures';

export const pictures: typeof english = {};

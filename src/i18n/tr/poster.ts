import type { poster as english } from '../en/poster';

export const poster: typeof english = {};

import type { nightPhoto as english } from '../en/nightPhoto';

export const nightPhoto: typeof english = {};

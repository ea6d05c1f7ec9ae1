import type { sending as english } from '../en/sending';

export const sending: typeof english = {};

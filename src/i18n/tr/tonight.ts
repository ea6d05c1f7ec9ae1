import type { tonight as english } from '../en/tonight';

export const tonight: typeof english = {};

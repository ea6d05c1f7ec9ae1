import type { provenance as english } from '../en/provenance';

export const provenance: typeof english = {};

import type { journeys as english } from '../en/journeys';

export const journeys: typeof english = {};

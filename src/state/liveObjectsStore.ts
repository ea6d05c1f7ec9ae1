import { create } from 'zustand';

import type { MovingObject } from '../astronomy/movingObject';

interface LiveObjectsState {
  movingObjects: readonly MovingObject[];
  planetHostIds: readonly string[];
}

/** What live data adds to the sky. Empty while live data is off. */
export const useLiveObjectsStore = create<LiveObjectsState>(() => ({
  movingObjects: [],
  planetHostIds: [],
}));

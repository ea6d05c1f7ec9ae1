import { create } from 'zustand';

import type { AircraftReport } from '../astronomy/aircraft/aircraftReport';
import type { MovingObject } from '../astronomy/movingObject';

interface LiveObjectsState {
  movingObjects: readonly MovingObject[];
  planetHostIds: readonly string[];
  /** The reports behind the aircraft in `movingObjects`. */
  aircraftReports: readonly AircraftReport[];
  /** The last nearby report of the flight that stays in the sky until it sets. */
  followedFlight: AircraftReport | null;
}

/** What live data adds to the sky. Empty while live data is off. */
export const useLiveObjectsStore = create<LiveObjectsState>(() => ({
  movingObjects: [],
  planetHostIds: [],
  aircraftReports: [],
  followedFlight: null,
}));

export function setFollowedFlight(followedFlight: LiveObjectsState['followedFlight']): void {
  useLiveObjectsStore.setState({ followedFlight });
}

export interface Coordinates {
  latitudeDeg: number;
  longitudeDeg: number;
}

export interface PositionFix extends Coordinates {
  /** Null when the phone reports no altitude. */
  elevationM: number | null;
}

export interface LocationProvider {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the system has already recorded an answer. */
  requestPermission(): Promise<boolean>;
  /** Rejects when location services are off. It has no timeout of its own. */
  getCurrentPosition(): Promise<PositionFix>;
  /** The system's cached position, if it has one. */
  getLastKnownPosition(): Promise<PositionFix | null>;
  /** Sends `coordinates` over the network to the system's geocoder, so callers round them first. */
  lookUpPlaceName(coordinates: Coordinates): Promise<string | null>;
}

/** A WGS84 position. Longitude is positive east. */
export interface Observer {
  latitudeDeg: number;
  longitudeDeg: number;
  elevationM: number;
}

/** An observer with the name and IANA time zone under which its sky is shown. */
export interface Site extends Observer {
  /** GeoNames id of the chosen or nearest bundled town. */
  townId: number;
  townName: string;
  timeZone: string;
}

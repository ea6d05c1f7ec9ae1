import townData from '../../assets/catalog/towns.json';
import type { Language, LocalizedText } from '../text/language';

import { findEntries } from './keyIndex';
import { getElement } from './lookup';

const RADIANS_PER_MILLIDEG = Math.PI / 180_000;
const COUNTRY_NAMES: Record<string, LocalizedText | undefined> = townData.countries;

export interface Town {
  /** GeoNames id. */
  id: number;
  name: string;
  /** First-order administrative division, or an empty string. */
  region: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: LocalizedText;
  latitudeDeg: number;
  longitudeDeg: number;
  elevationM: number;
  population: number;
  /** IANA time zone. */
  timeZone: string;
}

export function getCountryName(countryCode: string): LocalizedText {
  return COUNTRY_NAMES[countryCode] ?? { en: countryCode, tr: countryCode };
}

/** Decodes one row of the town table, which is sorted by descending population. */
export function getTownAtIndex(townIndex: number): Town {
  const [name = '', region = '', countryCode = '', timeZoneIndex, elevationM] = townData.rows
    .slice(townData.rowOffsets[townIndex], townData.rowOffsets[townIndex + 1])
    .split('\t');
  return {
    id: getElement(townData.id, townIndex),
    name,
    region,
    countryCode,
    countryName: getCountryName(countryCode),
    latitudeDeg: getElement(townData.latitudeMillideg, townIndex) / 1000,
    longitudeDeg: getElement(townData.longitudeMillideg, townIndex) / 1000,
    elevationM: Number(elevationM),
    population: getElement(townData.population, townIndex),
    timeZone: getElement(townData.timeZones, Number(timeZoneIndex)),
  };
}

export function getTown(geonamesId: number): Town | undefined {
  const townIndex = townData.id.indexOf(geonamesId);
  return townIndex < 0 ? undefined : getTownAtIndex(townIndex);
}

/** The most populous towns of an IANA zone, largest first. Empty for an unknown zone. */
export function listTownsInTimeZone(timeZone: string): Town[] {
  const rows = { text: townData.rows, offsets: townData.rowOffsets };
  // The zone's index is the only number between two tabs in a row.
  return findEntries(rows, `\t${townData.timeZones.indexOf(timeZone)}\t`).map(getTownAtIndex);
}

/** The bundled town at the smallest great-circle distance. */
export function findNearestTown(latitudeDeg: number, longitudeDeg: number): Town {
  if (!(Math.abs(latitudeDeg) <= 90) || !Number.isFinite(longitudeDeg)) {
    throw new RangeError(
      `latitudeDeg ${latitudeDeg} and longitudeDeg ${longitudeDeg} are not a position.`,
    );
  }
  const { latitudeMillideg, longitudeMillideg } = townData;
  const latitudeRad = (latitudeDeg * Math.PI) / 180;
  const longitudeRad = (longitudeDeg * Math.PI) / 180;
  let nearestIndex = 0;
  let nearestAngleRad = Infinity;
  for (let townIndex = 0; townIndex < latitudeMillideg.length; townIndex++) {
    const townLatitudeRad = (latitudeMillideg[townIndex] ?? NaN) * RADIANS_PER_MILLIDEG;
    // The latitude difference is a lower bound of the distance, and excludes nearly every row.
    const latitudeDifferenceRad = townLatitudeRad - latitudeRad;
    if (latitudeDifferenceRad >= nearestAngleRad || -latitudeDifferenceRad >= nearestAngleRad)
      continue;
    const longitudeDifferenceRad =
      getElement(longitudeMillideg, townIndex) * RADIANS_PER_MILLIDEG - longitudeRad;
    const haversine =
      Math.sin(latitudeDifferenceRad / 2) ** 2 +
      Math.cos(latitudeRad) * Math.cos(townLatitudeRad) * Math.sin(longitudeDifferenceRad / 2) ** 2;
    const angleRad = 2 * Math.asin(Math.sqrt(haversine));
    if (angleRad < nearestAngleRad) {
      nearestAngleRad = angleRad;
      nearestIndex = townIndex;
    }
  }
  return getTownAtIndex(nearestIndex);
}

/** Such as "Bavaria, Germany". */
export function describeTownRegion(town: Town, language: Language): string {
  return [town.region, town.countryName[language]].filter(Boolean).join(', ');
}

/** The bundled town of a site, also when a catalogue update has dropped the one that it names. */
export function getSiteTown(site: {
  townId: number;
  latitudeDeg: number;
  longitudeDeg: number;
}): Town {
  return getTown(site.townId) ?? findNearestTown(site.latitudeDeg, site.longitudeDeg);
}

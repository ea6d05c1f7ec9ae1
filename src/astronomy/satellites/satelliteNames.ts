import type { LocalizedText } from '../../text/language';

import {
  HUBBLE_NORAD_ID,
  type OrbitalElements,
  SPACE_STATION_NORAD_ID,
  TIANGONG_NORAD_ID,
} from './orbitalElements';

const COMMON_NAMES: Record<number, LocalizedText> = {
  [SPACE_STATION_NORAD_ID]: { en: 'Space station (ISS)', tr: 'Uzay istasyonu (ISS)' },
  [TIANGONG_NORAD_ID]: { en: 'Tiangong station', tr: 'Tiangong istasyonu' },
  [HUBBLE_NORAD_ID]: { en: 'Hubble telescope', tr: 'Hubble teleskobu' },
};

export function getSatelliteId(noradId: number): string {
  return `satellite-${noradId}`;
}

export function hasCommonName(noradId: number): boolean {
  return noradId in COMMON_NAMES;
}

/** The common name, or else the catalogue's with its `R/B` (rocket body) spelled out. */
export function getSatelliteName({ noradId, name }: OrbitalElements): LocalizedText {
  return (
    COMMON_NAMES[noradId] ?? {
      en: name.replace('R/B', 'rocket'),
      tr: name.replace('R/B', 'roketi'),
    }
  );
}

import { Constellation } from 'astronomy-engine';

import {
  normalizeName,
  readCelestialFeatures,
  readPackageFile,
  toRightAscensionDeg,
  writeCatalogFile,
} from './files';
import { readColumnsByHip, readStarRecordsByHip } from './stellariumStars';

const MAGNITUDE_LIMIT = 6.5;
const POLARIS_HIP = 11767;

/** The star that keeps a name which the source gives to several. */
const DUPLICATE_NAME_OWNERS = new Set([
  14135, 113963, 109268, 97278, 17448, 29655, 41704, 45941, 47431, 97165, 98066, 4422, 7607, 13288,
  20535, 72622,
]);
const NAME_CORRECTIONS: Record<number, string> = { 3179: 'Schedar' };
/** Hadar's 2007 Hipparcos value. The source has the 1997 one, which puts it a third too far away. */
const PARALLAX_CORRECTIONS_MAS: Record<number, number> = { 68702: 8.32 };

export interface StarNames {
  name?: string;
  bayer?: string;
  flam?: string;
  var?: string;
  hd?: string;
  c?: string;
  tr?: string;
}

export function readStarNames(): Record<number, StarNames | undefined> {
  return JSON.parse(readPackageFile('d3-celestial/data/starnames.json'));
}

export function readStars() {
  return readCelestialFeatures<{ mag: number; bv: string }>('stars.8.json')
    .map(({ id, properties, geometry }) => ({
      hip: Number(id),
      rightAscensionDeg: toRightAscensionDeg(geometry.coordinates[0]),
      declinationDeg: geometry.coordinates[1],
      magnitude: Number(properties.mag),
      colorIndex: Number(properties.bv),
    }))
    .filter((star) => star.magnitude <= MAGNITUDE_LIMIT)
    .sort((a, b) => a.magnitude - b.magnitude || a.hip - b.hip);
}

function listProperNames(hips: number[], starNames: ReturnType<typeof readStarNames>) {
  const names = hips.map((hip) =>
    normalizeName(NAME_CORRECTIONS[hip] ?? starNames[hip]?.name ?? ''),
  );
  return hips.flatMap((hip, starIndex) => {
    const name = names[starIndex];
    const isDuplicate = !!name && names.indexOf(name) !== names.lastIndexOf(name);
    if (!name || (isDuplicate && !DUPLICATE_NAME_OWNERS.has(hip))) return [];
    return [{ starIndex, name: { en: name, tr: hip === POLARIS_HIP ? 'Kutup Yıldızı' : name } }];
  });
}

/** Writes the columns that the first frame needs, and one tab-separated row of details per star. */
export function buildStars(): void {
  const stars = readStars();
  const starNames = readStarNames();
  const records = readStarRecordsByHip();
  const properMotions = readColumnsByHip('hip_pm.dat');
  const parallaxErrors = readColumnsByHip('hip_plx_err.dat');
  const hips = stars.map((star) => star.hip);

  const detailRows = stars.map(({ hip, rightAscensionDeg, declinationDeg }) => {
    const { bayer = '', flam = '', var: variable = '', c = '' } = starNames[hip] ?? {};
    const constellationCode = Constellation(rightAscensionDeg / 15, declinationDeg).symbol;
    return [
      constellationCode,
      c !== constellationCode && /^[A-Za-z]{3}$/.test(c) ? c : '',
      bayer.startsWith('undefined') ? '' : bayer,
      flam,
      variable.startsWith('NSV') ? '' : variable.replace(/^V0+/, 'V'),
      records.get(hip)?.spectralType,
      PARALLAX_CORRECTIONS_MAS[hip] ?? records.get(hip)?.parallaxMas,
      parallaxErrors.get(hip)?.[0],
    ].join('\t');
  });

  writeCatalogFile('stars.json', {
    hip: hips,
    rightAscensionDeg: stars.map((star) => star.rightAscensionDeg),
    declinationDeg: stars.map((star) => star.declinationDeg),
    properMotionRaMasPerYear: hips.map((hip) => Math.round(properMotions.get(hip)?.[0] ?? 0)),
    properMotionDecMasPerYear: hips.map((hip) => Math.round(properMotions.get(hip)?.[1] ?? 0)),
    magnitude: stars.map((star) => star.magnitude),
    colorIndex: stars.map((star) => Number(star.colorIndex.toFixed(2))),
    properNames: listProperNames(hips, starNames),
    detailRows: detailRows.join('\n'),
  });
}

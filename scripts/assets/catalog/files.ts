import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveOutputFile } from '../sourcePackages';

export interface Feature<Properties, Coordinates> {
  id: string | number;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

/** Longitude (-180 to 180) and declination in degrees, J2000. */
export type CelestialPoint = [number, number];

/** Reads a file of an npm package by path, since data files are missing from `exports`. */
export function readPackageFile(filePath: string): string {
  return readFileSync(path.join(__dirname, '../../../node_modules', filePath), 'utf8');
}

export function readCelestialFeatures<Properties, Coordinates = CelestialPoint>(
  fileName: string,
): Feature<Properties, Coordinates>[] {
  return JSON.parse(readPackageFile(`d3-celestial/data/${fileName}`)).features;
}

export function toRightAscensionDeg(longitudeDeg: number): number {
  return Number(((longitudeDeg + 360) % 360).toFixed(4));
}

/** d3-celestial separates words with typographic spaces and uses an acute accent as apostrophe. */
export function normalizeName(name: string): string {
  return name.replace(/\s+/g, ' ').replace(/[´']/g, '’').trim();
}

export function writeCatalogFile(fileName: string, content: unknown): void {
  writeFileSync(resolveOutputFile(`catalog/${fileName}`), `${JSON.stringify(content)}\n`);
}

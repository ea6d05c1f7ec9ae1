import { readFileSync } from 'node:fs';

import { resolveSourceFile } from '../sourcePackages';

const HEADER_BYTE_COUNT = 32;
const RECORD_BYTE_COUNT = 28;

function readStarFile(fileName: string): Buffer {
  return readFileSync(
    resolveSourceFile('stellarium-data', `usr/share/stellarium/stars/default/${fileName}`),
  );
}

/** Reads a tab-separated file of numbers whose first column is the HIP number. */
export function readColumnsByHip(fileName: string): Map<number, number[]> {
  const rows = readStarFile(fileName).toString().split('\n');
  return new Map(
    rows.map((row) => {
      const [hip = NaN, ...columns] = row.split('\t').map(Number);
      return [hip, columns];
    }),
  );
}

interface StarRecord {
  parallaxMas: number;
  spectralType: string;
}

/** Reads the binary zone catalogues. A multiple star keeps the record of its first component. */
export function readStarRecordsByHip(): Map<number, StarRecord> {
  const spectralTypes = readStarFile('stars_hip_sp_0v0_4.cat').toString().split('\n');
  const records = new Map<number, StarRecord & { component: number }>();
  for (const level of [0, 1, 2]) {
    const file = readStarFile(`stars_${level}_0v0_8.cat`);
    const firstOffset = HEADER_BYTE_COUNT + 4 * 20 * 4 ** level;
    for (let offset = firstOffset; offset < file.length; offset += RECORD_BYTE_COUNT) {
      const hip = file.readUIntLE(offset, 3);
      const component = file.readUInt8(offset + 3);
      if (component < (records.get(hip)?.component ?? Infinity)) {
        records.set(hip, {
          component,
          spectralType: (spectralTypes[file.readUInt16LE(offset + 14)] ?? '').trim(),
          parallaxMas: file.readInt32LE(offset + 24) / 100,
        });
      }
    }
  }
  return records;
}

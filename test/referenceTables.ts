import { readFileSync } from 'node:fs';
import path from 'node:path';

const referenceDirectory = process.env.REFERENCE_DIR ?? path.join(__dirname, 'fixtures/reference');

export function readReferenceTable(name: string) {
  return JSON.parse(readFileSync(path.join(referenceDirectory, `${name}.json`), 'utf8'));
}

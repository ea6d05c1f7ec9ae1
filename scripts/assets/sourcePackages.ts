import path from 'node:path';

/**
 * Path of a file inside an unpacked source package. `ASSET_SOURCE_DIR` holds one directory per
 * package; docs/assets.md lists them.
 */
export function resolveSourceFile(packageName: string, filePath: string): string {
  const sourceDirectory = process.env.ASSET_SOURCE_DIR;
  if (!sourceDirectory) {
    throw new Error('ASSET_SOURCE_DIR is not set. See docs/assets.md for its contents.');
  }
  return path.join(sourceDirectory, packageName, filePath);
}

/** Path of a generated file under `assets/`. */
export function resolveOutputFile(filePath: string): string {
  return path.join(__dirname, '../../assets', filePath);
}

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ASSET_MEGABYTES = 30;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

/** Checks what `expo export --source-maps` wrote to `bundleDirectory`, and prints its size. */
export function checkBundles(bundleDirectory: string): void {
  const readJson = (filePath: string) =>
    JSON.parse(readFileSync(path.join(bundleDirectory, filePath), 'utf8'));
  const measureMegabytes = (filePath: string) =>
    statSync(path.join(bundleDirectory, filePath)).size / 1e6;
  const { fileMetadata }: ExportMetadata = readJson('metadata.json');

  for (const platform of ['ios', 'android'] as const) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources }: { sources: string[] } = readJson(`${bundle}.map`);
    assert(
      sources.includes('/src/App.tsx'),
      `The ${platform} source map does not list /src/App.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench|server)\//.test(source)),
      [],
      `The ${platform} bundle holds code that is not the app's`,
    );

    const assetPaths = new Set(assets.map((asset) => asset.path));
    const assetMegabytes = [...assetPaths].reduce(
      (sum, assetPath) => sum + measureMegabytes(assetPath),
      0,
    );
    console.log(
      `${platform}: bundle ${measureMegabytes(bundle).toFixed(1)} MB, assets ${assetMegabytes.toFixed(1)} MB`,
    );
    assert(
      assetMegabytes < MAX_ASSET_MEGABYTES,
      `The ${platform} assets exceed ${MAX_ASSET_MEGABYTES} MB`,
    );
  }
}

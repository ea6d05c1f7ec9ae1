import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

declare const harness: Record<string, (...args: unknown[]) => unknown>;

const bundles = new Map<string, string>();

function bundleEntry(entryFile: string) {
  const { outputFiles } = buildSync({
    entryPoints: [entryFile],
    bundle: true,
    write: false,
    globalName: 'harness',
    loader: { '.jpg': 'dataurl', '.png': 'dataurl' },
  });
  return outputFiles[0]!.text;
}

/**
 * Bundles `entryFile` into a blank page, without the app. Returns a function that calls one of the
 * entry's exports in the page; its arguments and result must be serialisable.
 */
export async function openHarness(page: Page, entryFile: string) {
  if (!bundles.has(entryFile)) bundles.set(entryFile, bundleEntry(entryFile));
  await page.setContent('<body style="margin: 0"></body>');
  await page.addScriptTag({ content: bundles.get(entryFile) });
  return (exportName: string, ...args: unknown[]) =>
    page.evaluate(([name, values]) => harness[name]!(...values), [exportName, args] as const);
}

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  expect,
  loadApp,
  openApp,
  test,
  toggleNightVision,
  waitUntilSettingsAreStored,
} from '../support/app';
import { findMaxGreenOrBlue } from '../support/pixels';
import { emulateSafeArea } from '../support/screenshot';

import { scaleText } from './scaleText';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const SETTLE_MS = 900;

const DEFAULTS = { language: 'en', width: 390, height: 844, isNightVision: false, textScale: 1 };
const VARIANTS = {
  english: DEFAULTS,
  turkish: { ...DEFAULTS, language: 'tr', width: 430, height: 932 },
  night: { ...DEFAULTS, isNightVision: true },
  small: { ...DEFAULTS, width: 360, height: 640 },
  'large-text': { ...DEFAULTS, language: 'tr', width: 360, height: 640, textScale: 1.3 },
};

/** `SCENES` and `VARIANTS` are optional comma-separated lists of names. */
function isSelected(name: string, selection?: string) {
  return selection?.split(',').includes(name) ?? true;
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const requireScenes = createRequire(__filename);
const areas = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.scenes.ts'))
  .map((fileName) => path.basename(fileName, '.scenes.ts'))
  .filter((area) => isSelected(area, process.env.SCENES));

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  if (!isSelected(variantName, process.env.VARIANTS)) continue;

  for (const area of areas) {
    for (const scene of requireScenes(`./${area}.scenes.ts`).scenes as Scene[]) {
      if (scene.isWebPage && variant.isNightVision) continue;
      test(`${variantName}: ${area}: ${scene.name}`, async ({ page }) => {
        const { width, height, language } = variant;
        await page.setViewportSize({ width, height });
        await emulateSafeArea(page, height > 700 ? undefined : { top: 24, bottom: 0 });
        if (variant.textScale !== 1) await page.addInitScript(scaleText, variant.textScale);
        if (variant.isNightVision) {
          await openApp(page);
          await toggleNightVision(page);
          await waitUntilSettingsAreStored(page);
        }
        await loadApp(page, { language, ...scene.parameters });

        async function capture(name: string) {
          await page.waitForTimeout(SETTLE_MS);
          await expect(page.getByTestId('picture-loading').filter({ visible: true })).toHaveCount(
            0,
          );
          const screenshot = await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, variantName, `${area}-${name}.png`),
          });
          if (variant.isNightVision) {
            expect.soft(await findMaxGreenOrBlue(screenshot), name).toBeLessThanOrEqual(8);
          }
          if (variantName === 'english') {
            expect.soft(await findSeriousViolations(page), name).toEqual([]);
          }
        }

        await scene.prepare(page, capture);
        await capture(scene.name);
      });
    }
  }
}

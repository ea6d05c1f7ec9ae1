// Draws the picture of the black hole's card with the app's own renderer, in Chromium.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { openHarness } from '../../e2e/harness/openHarness';
import { getChromiumOptions } from '../../e2e/support/chromium';

import { resolveOutputFile } from './sourcePackages';

const DISTANCE = 50;
/** In points. It leaves the hole at the upper right, clear of the card's title. */
const CARD_REGION = { x: 0, y: 296, width: 272, height: 150 };

async function buildBlackHoleCard(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    const call = await openHarness(page, require.resolve('../../e2e/harness/journeyHarness.ts'));
    await call('drawBlackHole', DISTANCE);
    await sharp(await page.screenshot({ clip: CARD_REGION }))
      .jpeg({ quality: 90, mozjpeg: true })
      .toFile(resolveOutputFile('journeys/blackHoleCard.jpg'));
  } finally {
    await browser.close();
  }
}

void buildBlackHoleCard();

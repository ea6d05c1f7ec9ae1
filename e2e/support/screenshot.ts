import type { Page } from '@playwright/test';

/** Gives the page a phone's status bar and home bar insets. Call it before loading the app. */
export async function emulateSafeArea(page: Page, insets = { top: 47, bottom: 34 }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

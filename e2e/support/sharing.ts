import type { Page } from '@playwright/test';

import type { MomentPayload } from '../../src/api/sharingSchemas';
import { MOMENT_PAYLOAD } from '../../test/sharingSamples';

import { SERVER_URL } from './addresses';
import { findVisible } from './app';
import { chooseTown } from './town';

/** Runs `action` and returns the link that it hands to the share sheet. */
export async function captureSharedLink(page: Page, action: () => Promise<void>) {
  const shared = page.waitForEvent('console', {
    predicate: (message) => message.text().startsWith('Shared text:'),
    timeout: 120_000,
  });
  await action();
  return /http\S+/.exec((await shared).text())![0];
}

/** From the You tab, keeps tonight's sky as a night and opens Send Sky for its poster. */
export async function openSendSky(page: Page) {
  await page.getByTestId('add-night').click();
  await page.getByTestId('night-title').fill('The night we talked until dawn');
  await page.getByTestId('night-save').click();
  await page.getByTestId('night-poster').click();
  await page.getByTestId('poster-name').fill('Elif');
  await page.getByTestId('poster-send').click({ timeout: 120_000 });
  await page.getByTestId('send-sky').waitFor({ timeout: 120_000 });
}

export async function fillSendSky(page: Page, recipient: string, message: string) {
  await findVisible(page, 'send-recipient').fill(recipient);
  await findVisible(page, 'send-message').fill(message);
}

/** From the You tab, adds a person and ends on their screen. */
export async function addPerson(page: Page, name: string, town: string) {
  await page.getByTestId('add-person').click();
  await page.getByTestId('person-name').fill(name);
  await page.getByTestId('person-town').click();
  await chooseTown(page, town);
  await page.getByTestId('person-save').click();
  await page.getByTestId('person-screen').waitFor();
}

/** Creates the sample moment on the server, as another phone would, and returns its link. */
export async function createMomentLink(
  page: Page,
  fields: Partial<MomentPayload> = {},
): Promise<string> {
  const response = await page.request.post(`${SERVER_URL}/moments`, {
    headers: { 'idempotency-key': crypto.randomUUID() },
    data: { ...MOMENT_PAYLOAD, ...fields },
  });
  return (await response.json()).link;
}

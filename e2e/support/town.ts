import { expect, type Page } from '@playwright/test';

/** In the open town picker, types `name` and confirms the best match. */
export async function chooseTown(page: Page, name: string) {
  await page.getByTestId('town-input').fill(name);
  await expect(page.getByTestId('town-result').first()).toBeChecked();
  await page.getByTestId('town-confirm').click();
  await expect(page.getByTestId('town-picker')).toBeHidden();
}

/** From the Sky tab, opens the picker for the user's own place. */
export async function openTownPicker(page: Page) {
  await page.getByTestId('place-chip').click();
  await page.getByTestId('change-place').click();
  await page.getByTestId('town-picker').waitFor();
}

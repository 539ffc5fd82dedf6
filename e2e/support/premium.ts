import { expect, type Page } from '@playwright/test';

/** Makes the test purchase on the Paywall, which must be open. It closes afterwards. */
export async function makeTestPurchase(page: Page) {
  await page.getByRole('button', { name: 'Make a test purchase' }).tap();
  await page.getByRole('button', { name: 'Confirm' }).tap();
  await expect(page.getByText('Premium is on')).toBeVisible();
}

/** Makes the signed-in user premium, and ends on the Dashboard. */
export async function becomePremium(page: Page) {
  await page.goto('/paywall');
  await makeTestPurchase(page);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

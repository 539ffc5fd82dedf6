import { becomePremium, expect, expectAccessible, makeTestPurchase, signUp, test } from './support';

const DAY = 86_400_000;

test('the Paywall labels its purchase as a test, and cancelling or restoring nothing leaves the free plan', async ({
  page,
}) => {
  await signUp(page);
  await page.goto('/settings');
  const row = page.getByRole('button', { name: /^Premium/ });
  await expect(row).toContainText('free plan');
  await row.tap();
  await expect(page.getByText('This is a test and takes no money')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Make a test purchase' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Restore purchase' }).tap();
  await expect(page.getByRole('alert')).toHaveText(/No active purchase was found/);

  await makeTestPurchase(page);
  await expect(row).toContainText('Active until');
});

test('premium is trusted for 7 days with no server, and returns with it', async ({ page, consoleErrors }) => {
  consoleErrors.allowNetworkFailures();
  await signUp(page);
  await becomePremium(page);
  const row = page.getByRole('button', { name: /^Premium/ });
  await page.route('**/me', (route) => route.abort());

  await page.clock.setSystemTime(Date.now() + 6.9 * DAY);
  await page.goto('/settings');
  await expect(row).toContainText('Active until');

  await page.clock.setSystemTime(Date.now() + 7.1 * DAY);
  await page.reload();
  await expect(row).toContainText('free plan');

  await page.unroute('**/me');
  await page.reload();
  await expect(row).toContainText('Active until');
});

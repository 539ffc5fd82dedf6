import type { Page } from '@playwright/test';
import { expect, openTab, signIn, test } from './support';
import { addFreeBet, freeBetRows, HOUR, setExpiry, signUpAtNoon } from './support/free-bets';
import { watchNotifications } from './support/notifications';

const MINUTE = 60_000;
const button = (page: Page, name: string) => page.getByRole('button', { name });

test.use({ permissions: ['notifications'] });

test('Acceptance check 7: a free bet expiring in 25 hours brings a notification an hour later', async ({ page }) => {
  const notifications = await watchNotifications(page);
  await signUpAtNoon(page);
  expect(await notifications.permission()).toBe('default');
  await addFreeBet(page, '10', 25);
  await expect.poll(notifications.pending).toBe(1);

  await page.clock.fastForward(55 * MINUTE);
  await openTab(page, 'Tracker');
  expect(notifications.shown).toEqual([]);
  await page.clock.fastForward(5 * MINUTE);
  await expect
    .poll(() => notifications.shown)
    .toEqual(['Your £10.00 free bet at Coral expires on Thu 7 Jan at 13:00.']);

  await notifications.tapLatest();
  await expect(page.getByRole('heading', { name: 'Free Bet', exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Value' })).toHaveValue('10');
});

test('a reload repeats no reminder, and gives one that fell due with the page closed', async ({ page }) => {
  const notifications = await watchNotifications(page);
  await signUpAtNoon(page);
  await addFreeBet(page, '10', 5);
  await addFreeBet(page, '20', 25, 'Coral');
  await expect.poll(notifications.pending).toBe(1);
  expect(notifications.shown).toEqual([expect.stringContaining('£10.00')]);

  await page.goto('/health');
  await page.clock.fastForward(2 * HOUR);
  await page.goto('/free-bets');
  await expect.poll(() => notifications.shown.join()).toMatch(/^Your £10[^,]*,Your £20[^,]*$/);
});

test('the expiry, the lead time, the switch and signing out all reach the reminders', async ({ page }) => {
  const notifications = await watchNotifications(page);
  await signUpAtNoon(page);
  await addFreeBet(page, '10', 100);
  await addFreeBet(page, '20', 40, 'Coral');
  await addFreeBet(page, '30', 200, 'Coral');
  await freeBetRows(page).filter({ hasText: '£10.00' }).tap();
  await setExpiry(page, 20);
  await button(page, 'Save free bet').tap();
  await expect.poll(() => notifications.shown).toEqual([expect.stringContaining('£10.00')]);

  await openTab(page, 'Dashboard');
  await button(page, 'Settings').tap();
  await button(page, 'Reminder lead time').tap();
  await page.getByRole('radio', { name: '48 hours' }).tap();
  await expect.poll(() => notifications.shown.slice(1)).toEqual([expect.stringContaining('£20.00')]);

  for (const pending of [0, 1]) {
    await page.getByRole('switch', { name: 'Notifications' }).tap();
    await expect.poll(notifications.pending).toBe(pending);
  }
  await button(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect.poll(notifications.pending).toBe(0);
  expect(notifications.shown).toHaveLength(2);
});

test('refusing permission shows the banner, and schedules nothing', async ({ page }) => {
  const notifications = await watchNotifications(page, 'denied');
  await signUpAtNoon(page);
  await addFreeBet(page, '10', 5);
  await expect(page.getByText('This browser blocks notifications')).toBeVisible();
  expect(notifications.shown).toEqual([]);
});

test('a free bet added offline syncs, and is reminded of on another device', async ({
  page,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allowNetworkFailures();
  const login = await signUpAtNoon(page);
  await openTab(page, 'Free Bets');
  await page.route('**/sync/push', (route) => route.abort());
  await addFreeBet(page, '10', 5);
  await expect(freeBetRows(page).getByRole('img', { name: 'Not synced' })).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(freeBetRows(page)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Not synced' })).toHaveCount(0);

  const other = await newDevice();
  const notifications = await watchNotifications(other);
  await other.clock.install({ time: await page.evaluate(() => Date.now()) });
  await signIn(other, login);
  await openTab(other, 'Free Bets');
  await button(other, 'Allow notifications').tap();
  await expect.poll(() => notifications.shown).toEqual([expect.stringContaining('£10.00')]);
  await expect(other.getByText('Reminders are off')).toBeHidden();
});

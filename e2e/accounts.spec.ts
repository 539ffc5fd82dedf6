import {
  button,
  expect,
  expectAccessible,
  field,
  FIRST_ACCOUNTS,
  logBet,
  openTab,
  settleBet,
  signUp,
  test,
} from './support';

test.beforeEach(({ page }) => signUp(page));

test('Acceptance check 9: deleting an account with bets is blocked, and archiving is offered', async ({ page }) => {
  await logBet(page, { event: 'Leeds v Hull', ...FIRST_ACCOUNTS });
  await settleBet(page, 'Leeds v Hull', 'Lay won');
  await openTab(page, 'Dashboard');
  await button(page, 'Accounts').tap();
  await button(page, /^Redline/).tap();
  await expect(page.getByRole('combobox', { name: 'Currency' })).toBeDisabled();
  await button(page, 'Delete account').tap();
  await button(page.getByRole('dialog', { name: 'Redline can’t be deleted' }), 'Archive').tap();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await button(page, 'Back').tap();
  await expect(page.getByTestId('total-profit')).toHaveText('−£1.14');
  await button(page, 'Add bet').tap();
  await expect(page.getByRole('combobox', { name: 'Back at' })).toContainText('Choose a bookmaker');
});

test('an account is created, renamed, archived, restored and deleted', async ({ page }) => {
  await button(page, 'Accounts').tap();
  await button(page, 'Add an account').tap();
  await page.getByRole('radio', { name: 'Exchange' }).tap();
  await field(page, 'Name').fill('  Kestrel   Exchange ');
  await field(page, 'Default commission').fill('2,5%');
  await expectAccessible(page);
  await button(page, 'Save').tap();

  await button(page, 'New account').tap();
  await field(page, 'Name').fill('kestrelexchange');
  await expect(page.getByRole('alert')).toHaveText('You already have an account called Kestrel Exchange');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Cancel').tap();
  await button(page, 'Discard').tap();

  await button(page, 'Kestrel Exchange GBP · 2.5% commission').tap();
  await field(page, 'Name').fill('Osprey');
  await button(page, 'Save').tap();
  for (const [action, section] of [
    [/^Archive account/, 'Archived'],
    [/^Restore account/, 'Exchanges'],
  ]) {
    await button(page, /^Osprey/).tap();
    await button(page, action).tap();
    await expect(page.getByRole('heading', { name: section })).toBeVisible();
  }
  await button(page, /^Osprey/).tap();
  await button(page, 'Delete account').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByRole('heading', { name: 'No accounts yet' })).toBeVisible();
});

import { expect, type Page } from '@playwright/test';
import { signUp } from './auth';
import { button, choose, createAccountIn, field, openTab, type AccountSpec } from './bets';

export const NOON = Date.parse('2027-01-06T12:00:00Z');
export const HOUR = 3_600_000;

/** Signs up at noon on Wednesday 6 January 2027, on a clock that the test can move on. */
export async function signUpAtNoon(page: Page) {
  await page.clock.install({ time: NOON });
  return signUp(page);
}

export const freeBetRows = (page: Page) => page.getByTestId('free-bet-row').filter({ visible: true });

/** In January, London's clocks show UTC. */
export const setExpiry = (page: Page, hoursAfterNoon: number) =>
  page.getByLabel('Expires', { exact: true }).fill(new Date(NOON + hoursAfterNoon * HOUR).toISOString().slice(0, 16));

/** Ends on the Free Bets tab. A name chooses a bookmaker, and an object creates one. */
export async function addFreeBet(
  page: Page,
  value: string,
  hoursAfterNoon: number,
  bookmaker: string | AccountSpec = { name: 'Coral' },
) {
  await openTab(page, 'Free Bets');
  await button(page, 'Add free bet').tap();
  await (typeof bookmaker === 'string'
    ? choose(page, 'Bookmaker', bookmaker)
    : createAccountIn(page, 'Bookmaker', bookmaker));
  await field(page, 'Value').fill(value);
  await setExpiry(page, hoursAfterNoon);
  await button(page, 'Save free bet').tap();
  await expect(freeBetRows(page).filter({ hasText: `£${value}.00` })).toBeVisible();
}

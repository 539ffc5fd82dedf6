import { expect, test, vi } from 'vitest';
import { signOutMessage } from './sign-out-message';

vi.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

test.each([
  [{ bet: 0, account: 0, freeBet: 0 }, 'Your bets are synced'],
  [{ bet: 1, account: 0, freeBet: 0 }, 'Not synced yet: 1 bet.'],
  [{ bet: 0, account: 1, freeBet: 0 }, 'Not synced yet: 1 change.'],
  [{ bet: 3, account: 1, freeBet: 1 }, 'Not synced yet: 3 bets and 2 other changes.'],
])('with %j queued, signing out says "%s"', (queued, text) => {
  expect(signOutMessage(queued)).toContain(text);
});

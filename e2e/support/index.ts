export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { expectSignedIn, fillLogin, newLogin, signIn, signUp, type Login } from './auth';
export * from './bets';
export { test } from './fixtures';
export { becomePremium, makeTestPurchase } from './premium';

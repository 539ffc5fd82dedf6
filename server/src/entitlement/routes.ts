import { verifyRequestSchema, type Allowance, type OfferReply } from '@mbt/contracts';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import { readAllowance } from './allowance';
import { daysFromNow, savePremium } from './store';

const TEST_OFFER = { store: 'test', days: 30 } as const;

export const entitlementRoutes: Routes = (app, context) => {
  const { allowTestPurchases } = context.config;

  app.get('/entitlement/offer', async (): Promise<OfferReply> => ({ offer: allowTestPurchases ? TEST_OFFER : null }));

  app.post('/entitlement/verify', { bodyLimit: 32 * 1024 }, async ({ userId, body }): Promise<Allowance> => {
    const { store, receipt } = parseInput(verifyRequestSchema, body);
    if (store !== 'test')
      throw new ApiError('forbidden', 'This server cannot check App Store or Google Play receipts.');
    if (!allowTestPurchases) throw new ApiError('forbidden', 'This server does not accept test purchases.');
    await savePremium(context, { userId, source: store, receipt, expiresAt: daysFromNow(context, TEST_OFFER.days) });
    return readAllowance(context, userId);
  });
};

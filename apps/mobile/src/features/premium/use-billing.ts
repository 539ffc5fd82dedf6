import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { api } from '@/services/api';
import type { BillingService } from '@/services/billing/billing-service';
import { createLocalBilling } from '@/services/billing/local-billing';
import { profile } from '@/services/profile';
import { useSession } from '@/services/session';
import { confirm } from '@/ui';

async function testCheckout(): Promise<string | null> {
  const agreed = await confirm({
    title: 'Make a test purchase?',
    message: 'It unlocks Premium on this server and takes no money.',
    confirmLabel: 'Confirm',
  });
  return agreed ? randomUUID() : null;
}

/** The one place that chooses a BillingService. */
export function useBilling(): BillingService {
  const userId = useSession((session) => session.user?.id ?? '');
  return useMemo(() => createLocalBilling({ client: api, profile, userId, checkout: testCheckout }), [userId]);
}

import type { Entitlement } from '@mbt/domain';
import { format } from 'date-fns/format';

export const premiumStatus = (entitlement: Entitlement | null | undefined): string =>
  entitlement?.expiresAt ? `Active until ${format(entitlement.expiresAt, 'd MMM yyyy')}` : 'Active';

import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { profile } from '@/services/profile';

export function usePremiumStatus(): string {
  const expiresAt = useStore(profile.store, ({ allowance }) => allowance?.entitlement.expiresAt);
  return expiresAt ? `Active until ${format(expiresAt, 'd MMM yyyy')}` : 'Active';
}

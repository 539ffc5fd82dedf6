import { useStore } from 'zustand';
import { profile } from '@/services/profile';
import { Row, Tile } from '@/ui';
import { premiumStatus } from './premium-status';
import { openPaywall, usePremium } from './use-premium';

export function PremiumRow() {
  const entitlement = useStore(profile.store, ({ allowance }) => allowance?.entitlement);
  return (
    <Row
      title="Premium"
      subtitle={usePremium() ? premiumStatus(entitlement) : 'You are on the free plan'}
      leading={<Tile icon="star-outline" />}
      chevron
      onPress={() => openPaywall()}
    />
  );
}

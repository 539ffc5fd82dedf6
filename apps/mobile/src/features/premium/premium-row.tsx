import { Row, Tile } from '@/ui';
import { usePremiumStatus } from './premium-status';
import { openPaywall, usePremium } from './use-premium';

export function PremiumRow() {
  const status = usePremiumStatus();
  return (
    <Row
      title="Premium"
      subtitle={usePremium() ? status : 'You are on the free plan'}
      leading={<Tile icon="star-outline" />}
      chevron
      onPress={() => openPaywall()}
    />
  );
}

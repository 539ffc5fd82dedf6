import type { PropsWithChildren } from 'react';
import { Group, Row, Tile } from '@/ui';
import { PREMIUM_FEATURES, type PremiumFeature } from './features';
import { openPaywall, usePremium } from './use-premium';

export function PremiumOnly({ feature, children }: PropsWithChildren<{ feature: PremiumFeature }>) {
  if (usePremium()) return children;
  const { icon, locked, reason } = PREMIUM_FEATURES[feature];
  return (
    <Group>
      <Row
        title={locked}
        titleIcon={{ name: 'lock-closed', label: 'Premium' }}
        subtitle={reason}
        leading={<Tile icon={icon} />}
        chevron
        onPress={() => openPaywall(feature)}
        testID={`locked-${feature}`}
      />
    </Group>
  );
}

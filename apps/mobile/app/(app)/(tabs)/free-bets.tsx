import { TabScreen } from '@/ui';

export default function FreeBetsRoute() {
  return <TabScreen title="Free Bets" />;
}

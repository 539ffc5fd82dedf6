import { TabScreen } from '@/ui';

export default function CalculatorsRoute() {
  return <TabScreen title="Calculators" />;
}

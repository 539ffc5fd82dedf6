import { TabScreen } from '@/ui';

export default function DashboardRoute() {
  return <TabScreen title="Dashboard" />;
}

import { TabScreen } from '@/ui';

export default function TrackerRoute() {
  return <TabScreen title="Tracker" />;
}

import { TabScreen } from '@/ui';

export default function AssistantRoute() {
  return <TabScreen title="Assistant" />;
}

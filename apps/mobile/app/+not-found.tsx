import { router } from 'expo-router';
import { EmptyState, StackScreen } from '@/ui';

export default function NotFoundRoute() {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There is no screen here"
        text="The link may be old or mistyped."
        actions={[{ label: 'Back to the Dashboard', onPress: () => router.dismissTo('/') }]}
      />
    </StackScreen>
  );
}

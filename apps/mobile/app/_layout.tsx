import { AppFrame, AppStack } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

export default function RootLayout() {
  return (
    <AppFrame>
      <AppStack />
    </AppFrame>
  );
}

import { reportCrash, startCrashReports } from '@/services/crash-reports';
import { AppFrame, AppStack, onScreenCrash } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

startCrashReports();
onScreenCrash(reportCrash);

export default function RootLayout() {
  return (
    <AppFrame>
      <AppStack />
    </AppFrame>
  );
}

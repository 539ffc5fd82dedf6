import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { redactEvent } from './redact-event';

export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `matched-betting-tracker@${version}`,
    // The native SDKs send their own events and breadcrumbs, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...redactEvent(event), tags: { os: Platform.OS, osVersion: Platform.Version } }),
  });
  return (error) => void captureException(error);
}

import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { expo as app } from '../../../app.json';
import { redactEvent } from './redact-event';

export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `${app.slug}@${app.version}`,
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

import { execa } from 'execa';
import { appDir } from './paths';

/** Runs Expo's CLI in the app's folder, with no Expo account and no call to Expo's servers. */
export const expo = execa({
  cwd: appDir,
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

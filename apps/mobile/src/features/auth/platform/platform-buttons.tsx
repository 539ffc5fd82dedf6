import { isRunningInExpoGo } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import type { AuthForm } from '../use-auth-form';
import { continueWith } from './identity';

// Google's package throws as it loads where its native code is missing, as in Expo Go.
const GoogleButton = lazy(() => import('./google-button'));
const AppleButton = lazy(() => import('./apple-button'));

const isIos = Platform.OS === 'ios';
const offersApple = isIos && Boolean(process.env.EXPO_PUBLIC_APPLE_SIGN_IN);
const offersGoogle =
  !isRunningInExpoGo() &&
  Boolean(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID) &&
  (!isIos || Boolean(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID));

type Props = { attempt: AuthForm['attempt']; confirmedAdult: boolean };

export function PlatformButtons({ attempt, confirmedAdult }: Props) {
  return (
    <Suspense>
      {offersApple && <AppleButton onPress={(ask) => attempt(() => continueWith('apple', ask, confirmedAdult))} />}
      {offersGoogle && <GoogleButton onPress={(ask) => attempt(() => continueWith('google', ask, confirmedAdult))} />}
    </Suspense>
  );
}

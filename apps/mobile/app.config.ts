import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** Adds to app.json the parts that depend on the build's settings. */
export default function configure({ config }: ConfigContext & { config: ExpoConfig }): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl && !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an address such as https://bets.example.com, not "${apiUrl}".`);
  }
  const usesCleartextTraffic = apiUrl?.startsWith('http:') ?? false;

  return withoutUnusedEntitlements({
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['expo-build-properties', { android: { usesCleartextTraffic } }],
      ...googleSignIn(),
    ],
  });
}

/** Google's sheet returns to an iPhone app by a URL scheme that is its client id reversed. */
function googleSignIn(): NonNullable<ExpoConfig['plugins']> {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

/** Installed modules ask for these whether or not they are used, and a free Apple account can sign neither. */
function withoutUnusedEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    // Reminders are scheduled on the phone, so nothing is pushed to it.
    delete entitlements.modResults['aps-environment'];
    if (!process.env.EXPO_PUBLIC_APPLE_SIGN_IN) delete entitlements.modResults['com.apple.developer.applesignin'];
    return entitlements;
  });
}

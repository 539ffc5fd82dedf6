import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { StyleSheet, useColorScheme } from 'react-native';
import { radii } from '@/ui';
import type { ProviderButtonProps, RequestToken } from './identity';

const requestToken: RequestToken = () =>
  signInAsync({ requestedScopes: [AppleAuthenticationScope.EMAIL] }).then(
    ({ identityToken }) => identityToken,
    (error: { code?: string }) => (error.code === 'ERR_REQUEST_CANCELED' ? null : Promise.reject(error)),
  );

export default function AppleButton({ onPress }: ProviderButtonProps) {
  const dark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={() => onPress(requestToken)}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 52 } });

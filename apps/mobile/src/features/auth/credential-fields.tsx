import { PASSWORD_MIN_LENGTH } from '@mbt/domain';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Card, IconButton, TextField } from '@/ui';
import type { AuthForm } from './use-auth-form';

type Props = { form: AuthForm; newPassword?: boolean; onSubmit: () => void };

export function CredentialFields({ form, newPassword, onSubmit }: Props) {
  const passwordInput = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);
  return (
    <Card>
      <TextField
        {...form.field('email')}
        label="Email"
        keypad="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={passwordInput}
        label="Password"
        keypad="password"
        hint={newPassword ? `At least ${PASSWORD_MIN_LENGTH} characters` : undefined}
        autoComplete={newPassword ? 'new-password' : 'current-password'}
        secureTextEntry={!revealed}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </Card>
  );
}

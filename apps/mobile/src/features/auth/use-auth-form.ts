import { emailProblem } from '@mbt/domain';
import { useEffect, useRef, useState } from 'react';
import { RefusedError, UnreachableError } from '@/services/api-client';
import { markIntroSeen } from './intro-flag';

export type AuthForm = ReturnType<typeof useAuthForm>;

interface Failure {
  message?: string;
  fields?: Record<string, string>;
}

function describe(error: unknown): Failure {
  if (error instanceof RefusedError && (error.fields.email || error.fields.password)) return { fields: error.fields };
  if (error instanceof RefusedError || error instanceof UnreachableError) return { message: error.message };
  return { message: 'Could not sign in on this device. Try again.' };
}

/** The state that both forms share. Problems show after the first try, and nothing typed is cleared. */
export function useAuthForm(passwordProblem: (password: string) => string | undefined) {
  const [values, setValues] = useState({ email: '', password: '' });
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<Failure>({});
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const problems = { email: emailProblem(values.email), password: passwordProblem(values.password) };

  useEffect(markIntroSeen, []);

  async function attempt(signIn: () => Promise<void>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure({});
    await signIn().catch((error: unknown) => setFailure(describe(error)));
    running.current = false;
    setBusy(false);
  }

  return {
    values,
    tried,
    busy,
    attempt,
    message: failure.message,
    field: (name: keyof typeof values) => ({
      value: values[name],
      error: (tried ? problems[name] : undefined) ?? failure.fields?.[name],
      onChangeText(text: string) {
        setValues((before) => ({ ...before, [name]: text }));
        setFailure({});
      },
    }),
    /** Shows any problems, and says whether there are none. */
    check(): boolean {
      setTried(true);
      return !problems.email && !problems.password;
    },
  };
}

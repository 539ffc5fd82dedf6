import { ADULTS_ONLY, emailProblem, newPasswordProblem, normaliseEmail, passwordProblem } from '@mbt/domain';
import { z } from 'zod';
import type { User } from './me';
import { currencyCodeSchema, textWithout } from './values';

export const emailSchema = textWithout(emailProblem).transform(normaliseEmail);

export const signInSchema = z.object({ email: emailSchema, password: textWithout(passwordProblem) });
export type SignInRequest = z.input<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: textWithout(newPasswordProblem),
  confirmedAdult: z.literal(true, ADULTS_ONLY),
  homeCurrency: currencyCodeSchema.optional(),
});
export type SignUpRequest = z.input<typeof signUpSchema>;

export const platformSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1).max(8192),
  confirmedAdult: z.boolean().optional(),
  homeCurrency: currencyCodeSchema.optional(),
});
export type PlatformSignInRequest = z.input<typeof platformSignInSchema>;
export type Provider = PlatformSignInRequest['provider'];

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface AuthReply extends TokenPair {
  user: User;
}

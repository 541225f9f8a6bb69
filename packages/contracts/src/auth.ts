import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import type { Endpoint } from './declare';
import { done } from './fields';
import { ownProfile } from './members';

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, 'This address is too long.')
  .regex(
    /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u,
    'Enter an address like name@example.com.',
  );

const { min, max } = LIMITS.password;
export const passwordField = z
  .string()
  .min(min, `Use at least ${min} characters.`)
  .max(max, `Use at most ${max} characters.`);

export const signInFields = z.object({ email: emailField, password: passwordField });
export type SignInFields = z.output<typeof signInFields>;

export const recoveryFields = z.object({
  email: emailField,
  recoveryCode: z
    .string()
    .trim()
    .min(1, 'Enter your recovery code.')
    .max(64, 'This code is too long.'),
  newPassword: passwordField,
});
export type RecoveryFields = z.output<typeof recoveryFields>;

const newSession = z.object({
  token: z.string(),
  user: ownProfile,
  isNew: z.boolean(),
  recoveryCode: z
    .string()
    .nullable()
    .describe('Given once: for a new account, and after a recovery'),
});
export type NewSession = z.output<typeof newSession>;

export const authEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in; the first sign-in with an address creates the account',
    access: 'public',
    body: signInFields,
    output: newSession,
  },
  recover: {
    method: 'POST',
    path: '/auth/recover',
    summary: 'Set a new password with a one-time recovery code; other devices are signed out',
    access: 'public',
    body: recoveryFields,
    output: newSession,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Make this token stop working',
    access: 'member',
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import type { Endpoint } from './declare';
import { done, instant } from './fields';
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

export const signInFields = z.object({
  email: emailField,
  password: passwordField,
  create: z.boolean().optional().describe('Make an account if none has this address and password'),
});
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

export const device = z.object({
  id: z.string(),
  browser: z.string().nullable(),
  system: z.string().nullable(),
  signedInAt: instant,
  lastUsedAt: instant.describe('True to within an hour'),
  isThisOne: z.boolean(),
});
export type Device = z.output<typeof device>;

export const authEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in; a pair that matches no account gets 401, or a new account with `create`',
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
  listDevices: {
    method: 'GET',
    path: '/me/devices',
    summary: `Where you are signed in; a token lapses after ${LIMITS.unusedTokenDays} days unused`,
    access: 'member',
    output: z.object({ devices: z.array(device) }),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Sign one of your devices out',
    access: 'member',
    params: z.object({ id: z.string().regex(/^[\w-]{43}$/, 'This is not a valid id.') }),
    output: done,
  },
  signOutOtherDevices: {
    method: 'DELETE',
    path: '/me/devices',
    summary: 'Sign out every device but this one',
    access: 'member',
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

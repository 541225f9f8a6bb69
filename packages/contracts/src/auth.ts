import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import type { Endpoint } from './declare';
import { done } from './fields';
import { ownProfile } from './members';

const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .regex(
    /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u,
    'Enter an address like name@example.com.',
  );

const { min, max } = LIMITS.password;
const passwordField = z
  .string()
  .min(min, `Use at least ${min} characters.`)
  .max(max, `Use at most ${max} characters.`);

export const signInFields = z.object({ email: emailField, password: passwordField });
export type SignInFields = z.output<typeof signInFields>;

const newSession = z.object({ token: z.string(), user: ownProfile, isNew: z.boolean() });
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
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Make this token stop working',
    access: 'member',
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

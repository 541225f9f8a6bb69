import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import { emailField, passwordField, recoveryFields } from './auth';
import type { Endpoint } from './declare';
import { done } from './fields';

export const passwordProof = z.object({
  password: z
    .string()
    .min(1, 'Enter your current password.')
    .max(LIMITS.password.max, 'This is not your password.'),
});
export type PasswordProof = z.output<typeof passwordProof>;

export const addressChange = passwordProof.extend({ email: emailField });
export type AddressChange = z.output<typeof addressChange>;

export const passwordChange = passwordProof.extend({ newPassword: passwordField });
export type PasswordChange = z.output<typeof passwordChange>;

const newRecoveryCode = z.object({ recoveryCode: z.string() });
export type NewRecoveryCode = z.output<typeof newRecoveryCode>;

export const accountEndpoints = {
  changeAddress: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Change your sign-in address; other devices are signed out',
    access: 'member',
    body: addressChange,
    output: done,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change your password and recovery code; other devices are signed out',
    access: 'member',
    ratePerMinute: 20,
    body: passwordChange,
    output: newRecoveryCode,
  },
  renewRecoveryCode: {
    method: 'POST',
    path: '/me/recovery-code',
    summary: 'Make a new recovery code; the old one stops working',
    access: 'member',
    ratePerMinute: 20,
    body: passwordProof,
    output: newRecoveryCode,
  },
  checkRecoveryCode: {
    method: 'POST',
    path: '/me/recovery-code/check',
    summary: 'Whether a recovery code is still yours',
    access: 'member',
    ratePerMinute: 60,
    body: recoveryFields.pick({ recoveryCode: true }),
    output: z.object({ isCurrent: z.boolean() }),
  },
  exportData: {
    method: 'POST',
    path: '/me/export',
    summary: 'A ZIP of data.json, your photos and videos, and your walks as GPX',
    access: 'member',
    ratePerMinute: 10,
    body: passwordProof,
    output: 'file',
    fileType: 'application/zip',
  },
  remove: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account for good',
    access: 'member',
    body: passwordProof,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

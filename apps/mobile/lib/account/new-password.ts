import { passwordField } from '@pet-friends/contracts/auth';
import { z } from 'zod';

export const BLANK_NEW_PASSWORD = { newPassword: '', repeated: '' };

/** No mail can undo a slip in a new password, so it is typed twice. Extend it with `safeExtend`. */
export const newPasswordForm = z
  .object({ newPassword: passwordField, repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ.',
  });

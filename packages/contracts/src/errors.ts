import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_password: 403,
  suspended: 403,
  forbidden: 403,
  like_limit: 403,
  dog_limit: 403,
  assistant_limit: 403,
  premium_only: 403,
  quota_exceeded: 403,
  not_found: 404,
  conflict: 409,
  username_taken: 409,
  friendship_ended: 409,
  media_gone: 409,
  too_large: 413,
  unsupported_media: 415,
  bad_range: 416,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Each wrong field of the input, with what is wrong with it. */
export type FieldProblems = Record<string, string>;

export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;

import type { ErrorCode, FieldProblems } from '@pet-friends/contracts/errors';

/** A refusal that the caller is told of. Its message never quotes their input. */
export class AppError extends Error {
  readonly fields: FieldProblems | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    details: { fields?: FieldProblems; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** "Missing" and "not yours" are answered alike, so that ids cannot be probed. */
export function notFound(thing: string): AppError {
  return new AppError('not_found', `This ${thing} was not found.`);
}

export function fieldError(field: string, problem: string, code: ErrorCode = 'invalid'): AppError {
  return new AppError(code, problem, { fields: { [field]: problem } });
}

export function tooManyRequests(waitMs: number): AppError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new AppError('rate_limited', `Too many attempts. Try again in ${retryAfterSeconds} s.`, {
    retryAfterSeconds,
  });
}

export function unavailable(): AppError {
  return new AppError('unavailable', 'The server cannot do this just now. Try again shortly.', {
    retryAfterSeconds: 5,
  });
}

export function storageFull(): AppError {
  return new AppError('storage_full', 'The server has no room for this now. Try again later.');
}

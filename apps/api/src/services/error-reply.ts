import type { ErrorReply, FieldProblems } from '@pet-friends/contracts/errors';
import type { Logger } from 'pino';
import type { ZodError } from 'zod';
import { namesDeletedMember } from '@/db/deleted-members';
import { DatabaseUnavailable } from '@/db/unavailable';
import { isDiskFull } from '@/disk-space';
import { AppError, notFound, storageFull, unavailable } from './app-error';

export function invalidInput({ issues }: ZodError): AppError {
  const fields: FieldProblems = {};
  for (const { path, message } of issues.slice(0, 20))
    fields[String(path[0] ?? 'body')] ??= message;
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new AppError('invalid', summary.join(' '), { fields });
}

/** Anything but a deliberate refusal is logged, and the caller learns only its kind. */
export function toAppError(error: unknown, log: Logger, where: string): AppError {
  if (error instanceof AppError) return error;
  if (namesDeletedMember(error)) return notFound('member');
  log.error({ err: error, where }, 'A call failed');
  if (error instanceof DatabaseUnavailable) return unavailable();
  if (isDiskFull(error)) return storageFull();
  return new AppError('internal', 'Something went wrong on our side. Try again.');
}

export function toErrorReply({ code, message, fields }: AppError): ErrorReply {
  return { error: { code, message, fields } };
}

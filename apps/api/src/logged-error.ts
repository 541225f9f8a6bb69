import { getSystemErrorMap } from 'node:util';
import { containsEmailAddress } from '@pet-friends/core/email-address';
import { ZodError } from 'zod';
import { codeOf, ExplainedError } from './system-error';

interface LoggedError {
  type: string;
  code?: string;
  message?: string;
  at: string[];
  cause?: LoggedError;
}

/** PostgreSQL's classes whose messages name only tables, columns, settings and states. */
const PLAIN_POSTGRES_CODE = /^(08|2[358]|3D|40|42|5[3-8])\w+$/;
/** V8's sentences about a slip in the code, without the names and values that they go on to quote. */
const SLIP =
  /^Cannot (read|set) properties of \w+|^[\w$.]+ is not (a function|defined|iterable)|^Invalid (time value|time zone|array length|string length|URL)|^Maximum call stack size exceeded/;
/** The PostgreSQL driver's failures, which have no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** A message can quote what a member sent, so it is kept only where its source never does that. */
function safeMessageOf(error: Error): string | undefined {
  const code = codeOf(error);
  if (error instanceof ExplainedError || code.startsWith('SQLITE_')) return error.message;
  if ('severity' in error) return PLAIN_POSTGRES_CODE.test(code) ? error.message : undefined;
  if ('syscall' in error && 'errno' in error)
    return `${String(error.syscall)}: ${getSystemErrorMap().get(Number(error.errno))?.[1] ?? code}`;
  if (error instanceof ZodError) {
    const problems = error.issues
      .slice(0, 5)
      .map((issue) => `${issue.path.join('.')} ${issue.code}`);
    return problems.join('; ');
  }
  return (SLIP.exec(error.message) ?? LOST_CONNECTION.exec(error.message))?.[0];
}

/** What the log may hold of an error and of its causes. */
export function describeError(error: unknown, depth = 0): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, at: [] };
  const stack = (error.stack ?? '').replace(error.message, '');
  const message = safeMessageOf(error);
  return {
    type: error.constructor.name,
    code: codeOf(error) || undefined,
    message: message && !containsEmailAddress(message) ? message : undefined,
    at: stack.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) ?? [],
    cause: error.cause && depth < 3 ? describeError(error.cause, depth + 1) : undefined,
  };
}

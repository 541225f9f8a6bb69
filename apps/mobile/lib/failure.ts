import type { ErrorCode, FieldProblems } from '@pet-friends/contracts/errors';
import { t } from 'i18next';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

const PASSING_TROUBLE: FailureCode[] = [
  'offline',
  'timeout',
  'rate_limited',
  'internal',
  'unavailable',
  'storage_full',
];

/** A call that the server refused, or that never reached it. Tell failures apart by `code`. */
export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message = '',
    readonly fields: FieldProblems = {},
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is CallFailure {
  return error instanceof CallFailure && codes.includes(error.code);
}

export function isUnreachable(error: unknown): boolean {
  return failedWith(error, 'offline', 'timeout');
}

export function isWorthRetrying(error: unknown): boolean {
  return failedWith(error, ...PASSING_TROUBLE);
}

/** A sentence from the server or a shared input rule. Its English is its key for translators. */
export function translateSentence(sentence: string): string {
  return t(sentence as never, {
    defaultValue: sentence,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
}

export function describeFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) return t('common.failure.unknown');
  if (error.code === 'offline' || error.code === 'timeout')
    return t(`common.failure.${error.code}`);
  const sentence = Object.values(error.fields)[0] ?? error.message;
  if (sentence) return translateSentence(sentence);
  return t(`common.failure.${failedWith(error, 'internal', 'unavailable') ? 'server' : 'unknown'}`);
}

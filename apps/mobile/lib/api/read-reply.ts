import type { ErrorReply } from '@pet-friends/contracts/errors';
import { CallFailure, type FailureCode } from '@/lib/failure';
import { expireToken } from '@/stores/session-store';

const CODE_BY_STATUS: Record<number, FailureCode> = {
  413: 'too_large',
  429: 'rate_limited',
  500: 'internal',
};

/** The body of a successful reply to a call that carried `token`. Any other reply is thrown. */
export function readReply<Output>(status: number, text: string, token: string | undefined): Output {
  let body: Output & Partial<ErrorReply>;
  try {
    body = JSON.parse(text) as typeof body;
  } catch {
    // A proxy or a Wi-Fi sign-in page answered, not our server.
    throw new CallFailure(CODE_BY_STATUS[status] ?? 'unavailable');
  }
  if (status < 300) return body;
  const { code = CODE_BY_STATUS[status] ?? 'unavailable', message, fields } = body.error ?? {};
  if (code === 'unauthenticated' && token) expireToken(token);
  throw new CallFailure(code, message, fields);
}

import type { CallInput, Endpoint, OutputOf } from '@pet-friends/contracts/declare';
import { toRequest } from '@pet-friends/contracts/request';
import { SECOND_MS } from '@pet-friends/core/time';
import { CallFailure } from '@/lib/failure';
import { SERVER_URL } from '@/lib/server-address';
import { currentToken } from '@/stores/session-store';
import { readReply } from './read-reply';

export const TIMEOUT_MS = 15 * SECOND_MS;

interface CallOptions {
  signal?: AbortSignal;
  /** In place of the session's own. */
  token?: string;
}

/** Calls a declared endpoint. Its input and output types come from the declaration. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  { signal, token: given, ...input }: CallInput<E> & CallOptions,
): Promise<OutputOf<E>> {
  const token = endpoint.access === 'public' ? undefined : (given ?? currentToken());
  const { path, ...request } = toRequest(endpoint, input, token);
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  let status: number, text: string;
  try {
    const response = await fetch(SERVER_URL + path, { ...request, signal: stop.signal });
    [status, text] = [response.status, await response.text()];
  } catch {
    throw new CallFailure(stop.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  return readReply(status, text, token);
}

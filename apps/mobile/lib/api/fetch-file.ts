import type { CallInput, Endpoint } from '@pet-friends/contracts/declare';
import { toRequest } from '@pet-friends/contracts/request';
import { CallFailure } from '@/lib/failure';
import { SERVER_URL } from '@/lib/server-address';
import { currentToken } from '@/stores/session-store';
import { TIMEOUT_MS } from './call-api';
import { readReply } from './read-reply';

/** Calls an endpoint that answers with a file. Only the start of the reply has a time limit. */
export async function fetchFile<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
): Promise<Response> {
  const token = currentToken();
  const { path, ...request } = toRequest(endpoint, input, token);
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), TIMEOUT_MS);
  const response = await fetch(SERVER_URL + path, { ...request, signal: stop.signal })
    .catch(() => {
      throw new CallFailure(stop.signal.aborted ? 'timeout' : 'offline');
    })
    .finally(() => clearTimeout(timer));
  if (response.headers.get('content-type') === endpoint.fileType) return response;
  readReply(response.status, await response.text(), token);
  throw new CallFailure('unavailable');
}

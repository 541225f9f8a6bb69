import type { CallInput, Endpoint, OutputOf } from '@pet-friends/contracts/declare';
import type { ErrorReply } from '@pet-friends/contracts/errors';
import { toRequest } from '@pet-friends/contracts/request';

export interface Reply<E extends Endpoint> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  text: string;
  body: OutputOf<E> & Partial<ErrorReply>;
}

/** Calls a real server over HTTP, as one member or as nobody. */
export function createClient(url: string, token?: string) {
  const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function read<E extends Endpoint>(response: Response): Promise<Reply<E>> {
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    return {
      status,
      headers,
      bytes,
      text,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : {},
    };
  }

  /** The whole reply, whatever its status. */
  async function send<E extends Endpoint>(endpoint: E, input?: CallInput<E>) {
    const { path, ...init } = toRequest(endpoint, input ?? {}, token);
    return read<E>(await fetch(url + path, init));
  }

  /** The body of a reply that must succeed. */
  async function call<E extends Endpoint>(endpoint: E, input?: CallInput<E>): Promise<OutputOf<E>> {
    const reply = await send(endpoint, input);
    if (reply.status !== 200)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${reply.status} ${reply.text}`);
    return reply.body;
  }

  async function upload(content: Uint8Array, { name = 'dog.jpg', type = 'image/jpeg' } = {}) {
    const body = new FormData();
    body.append('file', new Blob([content], { type }), name);
    return read(await fetch(`${url}/media`, { method: 'POST', headers: authorization, body }));
  }

  return { send, call, upload };
}

import type { ClientEvent, OutputOf, ServerEvent } from '@pet-friends/contracts/declare';
import type { ErrorReply } from '@pet-friends/contracts/errors';
import { SECOND_MS } from '@pet-friends/core/time';
import { io } from 'socket.io-client';
import type { z } from 'zod';
import { SERVER_URL } from '@/lib/server-address';
import { expireToken } from '@/stores/session-store';

const RETRY_HANDSHAKE_MS = 2 * SECOND_MS;

const socket = io(SERVER_URL, { autoConnect: false, transports: ['websocket'] });

/** Stays connected as the token's member, until the returned function is called. */
export function connectSocket(token: string): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  // The client backs off and reconnects by itself, except after the server turned it away.
  const handleTrouble = (cause: unknown): void => {
    if ((cause as { data?: ErrorReply }).data?.error.code === 'unauthenticated') expireToken(token);
    else if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_HANDSHAKE_MS);
  };
  socket.auth = { token };
  socket.on('connect_error', handleTrouble).on('disconnect', handleTrouble).connect();
  return () => {
    clearTimeout(retry);
    socket.off('connect_error', handleTrouble).off('disconnect', handleTrouble).disconnect();
    // Events that never left must not go out under the next member's token.
    socket.sendBuffer = [];
  };
}

/** Skips what is left of the backoff. */
export function reconnectSocketNow(): void {
  if (socket.active && !socket.connected) socket.disconnect().connect();
}

export function onServerEvent<E extends ServerEvent>(
  event: E,
  handle: (payload: OutputOf<E>) => void,
): () => void {
  socket.on<string>(event.name, handle);
  return () => void socket.off<string>(event.name, handle);
}

/** Events sent while the socket was down are not replayed, so this is the moment to catch up. */
export function onSocketConnect(handle: () => void): () => void {
  socket.on('connect', handle);
  return () => void socket.off('connect', handle);
}

/** For signals that may be lost. A write that must arrive goes through the outbox. */
export function emitEvent<E extends ClientEvent>(event: E, input: z.input<E['input']>): void {
  socket.emit(event.name, input);
}

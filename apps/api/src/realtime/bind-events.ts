import {
  DEFAULT_WRITES_PER_MINUTE,
  type ClientEvent,
  type OutputOf,
} from '@pet-friends/contracts/declare';
import type { Server } from 'socket.io';
import type { z } from 'zod';
import { notFound } from '@/services/app-error';
import { admit, bearerToken, sessionFromToken, type Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { invalidInput, toAppError, toErrorReply } from '@/services/error-reply';
import { createRateLimit } from '@/services/rate-limit';
import { memberRoom, sessionRoom } from './live';

export type BindEvent = <E extends ClientEvent>(
  event: E,
  handle: (call: { caller: Caller; input: z.output<E['input']> }) => Promise<OutputOf<E>>,
) => void;

type Responder = (sessionId: string, payload: unknown) => Promise<unknown>;

/** Serves declared events, with the same checks as their HTTP counterparts. */
export function createEventBinder(io: Server, context: Context): BindEvent {
  const responders = new Map<string, Responder>();

  async function respond(name: string, sessionId: string, payload: unknown): Promise<unknown> {
    try {
      const responder = responders.get(name);
      if (!responder) throw notFound('event');
      return await responder(sessionId, payload);
    } catch (error) {
      return toErrorReply(toAppError(error, context.log, name));
    }
  }

  io.use(async (socket, next) => {
    try {
      const { auth, headers } = socket.handshake;
      const sessionId = sessionFromToken(auth.token ?? bearerToken(headers.authorization));
      socket.data = await admit(context, sessionId, 'member');
      next();
    } catch (error) {
      const refusal = toAppError(error, context.log, 'handshake');
      next(Object.assign(new Error(refusal.message), { data: toErrorReply(refusal) }));
    }
  });

  io.on('connection', (socket) => {
    const { id, sessionId } = socket.data as Caller;
    void socket.join([memberRoom(id), sessionRoom(sessionId)]);
    // One socket's events run one after another, so that messages keep the order of their sending.
    let earlier = Promise.resolve();
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge = args.at(-1);
      earlier = earlier.then(async () => {
        const answer = await respond(name, sessionId, args[0]);
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    });
  });

  return <E extends ClientEvent>(
    event: E,
    handle: (call: { caller: Caller; input: z.output<E['input']> }) => Promise<OutputOf<E>>,
  ): void => {
    const limitRate = createRateLimit(
      context.settings,
      event.ratePerMinute ?? DEFAULT_WRITES_PER_MINUTE,
    );
    responders.set(event.name, async (sessionId, payload) => {
      const caller = await admit(context, sessionId, event.access);
      await limitRate?.(caller.id);
      const { data, error } = event.input.safeParse(payload);
      if (error)
        throw invalidInput(
          error.issues.map(({ path, message }) => ({ field: String(path[0] ?? ''), message })),
        );
      return event.output.parse(await handle({ caller, input: data as z.output<E['input']> }));
    });
  };
}

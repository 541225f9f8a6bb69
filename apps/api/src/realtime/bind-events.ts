import {
  DEFAULT_WRITES_PER_MINUTE,
  type ClientEvent,
  type OutputOf,
} from '@pet-friends/contracts/declare';
import { ERROR_STATUS } from '@pet-friends/contracts/errors';
import type { Server } from 'socket.io';
import type { z } from 'zod';
import type { Metrics } from '@/metrics';
import { AppError, notFound } from '@/services/app-error';
import { admit, type Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { invalidInput, toAppError, toErrorReply } from '@/services/error-reply';
import { createRateLimit } from '@/services/rate-limit';
import { WorkInProgress } from './work-in-progress';

export type BindEvent = <E extends ClientEvent>(
  event: E,
  handle: (call: { caller: Caller; input: z.output<E['input']> }) => Promise<OutputOf<E>>,
) => void;

interface EventBinder {
  bind: BindEvent;
  /** Finishes the events in progress, and refuses the rest. */
  drain(): Promise<void>;
}

/** The sender is the member as they were at the handshake. */
type Responder = (sender: Caller, payload: unknown) => Promise<unknown>;

/** Serves declared events, with the same checks as their HTTP counterparts. */
export function createEventBinder(io: Server, context: Context, metrics?: Metrics): EventBinder {
  const responders = new Map<string, Responder>();
  const events = new WorkInProgress();
  let isDraining = false;

  async function respond(name: string, sender: Caller, payload: unknown): Promise<unknown> {
    const startedAt = performance.now();
    const responder = responders.get(name);
    let status = 200;
    try {
      if (isDraining) throw new AppError('unavailable', 'The server is stopping. Try again.');
      if (!responder) throw notFound('event');
      return await responder(sender, payload);
    } catch (error) {
      const refusal = toAppError(error, context.log, name);
      status = ERROR_STATUS[refusal.code];
      return toErrorReply(refusal);
    } finally {
      const milliseconds = performance.now() - startedAt;
      metrics?.countCall('EVENT', responder ? name : 'unknown', status, milliseconds);
    }
  }

  io.on('connection', (socket) => {
    // One socket's events run one after another, so that messages keep the order of their sending.
    let earlier = Promise.resolve();
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge = args.at(-1);
      earlier = earlier.then(async () => {
        const answer = await respond(name, socket.data as Caller, args[0]);
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
      void events.track(earlier);
    });
  });

  return {
    bind<E extends ClientEvent>(
      event: E,
      handle: (call: { caller: Caller; input: z.output<E['input']> }) => Promise<OutputOf<E>>,
    ) {
      const perMinute = event.ratePerMinute ?? DEFAULT_WRITES_PER_MINUTE;
      const limitRate = createRateLimit(context.settings, perMinute);
      responders.set(event.name, async (sender, payload) => {
        // Before the database is asked, or a flood would queue up faster than it is refused.
        await limitRate?.(sender.id);
        const caller = await admit(context, sender.sessionId, event.access);
        const { data, error } = event.input.safeParse(payload);
        if (error) throw invalidInput(error);
        return event.output.parse(await handle({ caller, input: data as z.output<E['input']> }));
      });
    },
    drain() {
      isDraining = true;
      return events.finished();
    },
  };
}

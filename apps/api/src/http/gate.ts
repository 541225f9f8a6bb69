import {
  DEFAULT_READS_PER_MINUTE,
  DEFAULT_WRITES_PER_MINUTE,
  type Endpoint,
} from '@pet-friends/contracts/declare';
import type { FastifyRequest } from 'fastify';
import { admit, bearerToken, sessionFromToken, type Caller } from '@/services/auth/access';
import { networkOf } from '@/services/auth/clients';
import type { Context } from '@/services/context';
import { createRateLimit } from '@/services/rate-limit';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export type Guarded = Pick<Endpoint, 'method' | 'access' | 'ratePerMinute'>;
export type Gate = (request: FastifyRequest) => Promise<void>;

/** For the routes that no contract declares: the browser app, and the API's description. */
export const PUBLIC_READ: Guarded = { method: 'GET', access: 'public' };

export function ratePerMinuteOf(endpoint: Guarded): number {
  return (
    endpoint.ratePerMinute ??
    (endpoint.method === 'GET' ? DEFAULT_READS_PER_MINUTE : DEFAULT_WRITES_PER_MINUTE)
  );
}

/** Holds a request to its endpoint's access level and rate, before its body is read. */
export function createGate(context: Context, endpoint: Guarded): Gate {
  const { access } = endpoint;
  const limitRate = createRateLimit(context.settings, ratePerMinuteOf(endpoint));
  const { knownSessions } = context;

  /** Whose rate the call counts against. */
  function identify(request: FastifyRequest): string | Promise<string> {
    if (access === 'public') return networkOf(request.ip);
    const sessionId = sessionFromToken(bearerToken(request.headers.authorization));
    const check = (): Promise<Caller> => admit(context, sessionId, access);
    if (access === 'signedIn')
      return knownSessions.memberOf(sessionId) ?? knownSessions.identify(sessionId, check);
    return knownSessions.learn(sessionId, check).then((caller) => (request.caller = caller).id);
  }

  return async (request) => {
    const who = await identify(request);
    if (limitRate) await limitRate(who);
  };
}

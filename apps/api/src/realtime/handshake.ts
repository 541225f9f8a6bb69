import { DEFAULT_WRITES_PER_MINUTE } from '@pet-friends/contracts/declare';
import { MINUTE_MS } from '@pet-friends/core/time';
import type { Server } from 'socket.io';
import { AppError } from '@/services/app-error';
import { admit, bearerToken, sessionFromToken, type Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { toAppError, toErrorReply } from '@/services/error-reply';
import { createRateLimit } from '@/services/rate-limit';
import { memberRoom, sessionRoom } from './live';

/** Lets in only members' sockets, each with its `Caller` as `socket.data`. */
export function admitSockets(io: Server, context: Context): void {
  const limitRate = createRateLimit(context.settings, DEFAULT_WRITES_PER_MINUTE);

  io.use(async (socket, next) => {
    try {
      const { auth, headers } = socket.handshake;
      const sessionId = sessionFromToken(auth.token ?? bearerToken(headers.authorization));
      const caller = await admit(context, sessionId, 'member');
      await limitRate?.(caller.id);
      socket.data = caller;
      next();
    } catch (error) {
      const refusal = toAppError(error, context.log, 'handshake');
      next(Object.assign(new Error(refusal.message), { data: toErrorReply(refusal) }));
    }
  });

  io.on('connection', (socket) => {
    const { id, sessionId } = socket.data as Caller;
    void socket.join([memberRoom(id), sessionRoom(sessionId)]);
    // A sign-out misses this socket if it came during the handshake, or if its process then died.
    const closeIfSignedOut = (): void =>
      void admit(context, sessionId, 'member').catch((error: unknown) => {
        // While the database is down, the next check has to do.
        if (error instanceof AppError) socket.conn.close();
      });
    const timer = setInterval(closeIfSignedOut, MINUTE_MS).unref();
    socket.once('disconnect', () => clearInterval(timer));
    closeIfSignedOut();
  });
}

import type { Server } from 'socket.io';
import type { KnownSessions } from '@/services/auth/known-sessions';
import type { Live } from '@/services/context';

const SESSIONS_DROPPED = 'sessions:dropped';

export function memberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Every payload passes through its event's allow-list. */
export function createLive(
  io: Server,
  knownSessions: KnownSessions,
  { hasPeers }: { hasPeers: boolean },
): Live {
  io.on(SESSIONS_DROPPED, (sessionIds: string[]) => knownSessions.forget(sessionIds));
  // To Socket.IO an empty list of rooms means everyone, hence the length checks.
  return {
    send(memberIds, event, payload) {
      if (memberIds.length > 0)
        io.to(memberIds.map(memberRoom)).emit(event.name, event.output.parse(payload));
    },
    sendToAll(event, payload) {
      io.emit(event.name, event.output.parse(payload));
    },
    dropSessions(sessionIds) {
      if (sessionIds.length === 0) return;
      knownSessions.forget(sessionIds);
      io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
      if (hasPeers) io.serverSideEmit(SESSIONS_DROPPED, sessionIds);
    },
  };
}

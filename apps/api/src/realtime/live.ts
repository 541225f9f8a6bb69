import { setTimeout as pause } from 'node:timers/promises';
import type { Server, Socket } from 'socket.io';
import type { KnownSessions } from '@/services/auth/known-sessions';
import type { Live } from '@/services/context';

const SESSIONS_DROPPED = 'sessions:dropped';
const SENT_TO_ALL = 'sent:all';
const TOPIC_ROOM = 'topic:';
const SOCKETS_AT_ONCE = 20;

export function memberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Writing to thousands of sockets in one go would hold up every chat message meanwhile. */
async function sendToOwnSockets(io: Server, name: string, payload: unknown): Promise<void> {
  let sent = 0;
  for (const socket of [...io.sockets.sockets.values()]) {
    socket.emit(name, payload);
    if (++sent % SOCKETS_AT_ONCE === 0) await pause(1);
  }
}

function moveToTopics(socket: Socket, topics: string[]): void {
  for (const room of socket.rooms) if (room.startsWith(TOPIC_ROOM)) void socket.leave(room);
  void socket.join(topics.map((topic) => TOPIC_ROOM + topic));
}

/** Every payload passes through its event's allow-list. */
export function createLive(
  io: Server,
  knownSessions: KnownSessions,
  { hasPeers }: { hasPeers: boolean },
): Live {
  io.on(SESSIONS_DROPPED, (sessionIds: string[]) => knownSessions.forget(sessionIds));
  io.on(SENT_TO_ALL, (name: string, payload: unknown) => sendToOwnSockets(io, name, payload));
  // To Socket.IO an empty list of rooms means everyone, hence the length checks.
  return {
    send(memberIds, event, payload) {
      if (memberIds.length > 0)
        io.to(memberIds.map(memberRoom)).emit(event.name, event.output.parse(payload));
    },
    sendToAll(event, payload) {
      const allowed = event.output.parse(payload);
      void sendToOwnSockets(io, event.name, allowed);
      if (hasPeers) io.serverSideEmit(SENT_TO_ALL, event.name, allowed);
    },
    watch(sessionId, topics) {
      for (const id of io.sockets.adapter.rooms.get(sessionRoom(sessionId)) ?? []) {
        const socket = io.sockets.sockets.get(id);
        if (socket) moveToTopics(socket, topics);
      }
    },
    sendToWatchers(topic, event, payload) {
      io.to(TOPIC_ROOM + topic).emit(event.name, event.output.parse(payload));
    },
    dropSessions(sessionIds) {
      if (sessionIds.length === 0) return;
      knownSessions.forget(sessionIds);
      io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
      if (hasPeers) io.serverSideEmit(SESSIONS_DROPPED, sessionIds);
    },
  };
}

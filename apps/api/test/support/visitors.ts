import type { Updateable } from 'kysely';
import { io, type Socket } from 'socket.io-client';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { sessionIdOf } from '@/services/auth/sessions';
import { createMember } from '@/services/members/write-members';
import { createClient } from './client';

const END_OF_TIME = Date.parse('9999-01-01T00:00:00Z');

/** The ways to reach the server at `url`, whose database is `db`. */
export function createVisitors(url: string, db: Db, now: () => number) {
  const sockets: Socket[] = [];

  function openSocket(token: string | undefined, transport = 'websocket') {
    const socket = io(url, {
      auth: { token },
      transports: [transport],
      reconnection: false,
      forceNew: true,
    });
    sockets.push(socket);
    return new Promise<Socket>((resolve, reject) =>
      socket.on('connect', () => resolve(socket)).on('connect_error', reject),
    );
  }

  /** A member, who may have been made elsewhere, as they call this server. */
  function visit<Member extends { token: string }>(member: Member) {
    const { token } = member;
    return { ...member, ...createClient(url, token), connect: () => openSocket(token) };
  }

  /** The stand-in for signing in: a member whose token is fixed by their username, and never lapses. */
  async function member(username: string, columns: Updateable<Tables['users']> = {}) {
    const id = await createMember(db, now());
    const token = `token-of-${username}`;
    await db
      .updateTable('users')
      .set({ username, ...columns })
      .where('id', '=', id)
      .execute();
    await db
      .insertInto('sessions')
      .values({
        tokenHash: sessionIdOf(token),
        userId: id,
        createdAt: now(),
        lastUsedAt: END_OF_TIME,
      })
      .execute();
    return visit({ id, token });
  }

  function closeSockets() {
    for (const socket of sockets) socket.close();
  }

  return { nobody: createClient(url), member, visit, openSocket, closeSockets };
}

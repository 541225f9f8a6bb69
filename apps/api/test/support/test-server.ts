import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Updateable } from 'kysely';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Tables } from '@/db/schema';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { sessionIdOf } from '@/services/auth/sessions';
import { createMember } from '@/services/members/create-member';
import { readSettings } from '@/settings';
import { createClient } from './client';
import { openTestDatabase } from './test-database';

export const TEST_NOW = Date.parse('2027-01-06T12:00:00Z');

export type TestServer = Awaited<ReturnType<typeof launchTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['member']>>;

/** The real server on an empty database, with a clock that the test moves. The caller closes it. */
export async function launchTestServer(environment: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-'));
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMITS: 'off', ...environment });
  const database = await openTestDatabase(dataDir);
  const clock = { now: TEST_NOW };
  const logLines: string[] = [];
  const log = createLog({ write: (line) => void logLines.push(line) });
  const server = await assembleServer({
    settings,
    database,
    log,
    webFolder: join(dataDir, 'web'),
    now: () => clock.now,
  });
  const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const sockets: Socket[] = [];

  function openSocket(token: string | undefined) {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    sockets.push(socket);
    return new Promise<Socket>((resolve, reject) =>
      socket.on('connect', () => resolve(socket)).on('connect_error', reject),
    );
  }

  /** The stand-in for signing in: a member whose token is fixed by their username. */
  async function member(username: string, columns: Updateable<Tables['users']> = {}) {
    const { db } = database;
    const id = await createMember(db, clock.now);
    const token = `token-of-${username}`;
    await db
      .updateTable('users')
      .set({ username, ...columns })
      .where('id', '=', id)
      .execute();
    await db
      .insertInto('sessions')
      .values({ tokenHash: sessionIdOf(token), userId: id, createdAt: clock.now })
      .execute();
    return { id, token, ...createClient(url, token), connect: () => openSocket(token) };
  }

  async function close() {
    for (const socket of sockets) socket.close();
    await server.close();
    await database.drop();
    await rm(dataDir, { recursive: true, force: true });
  }

  const { context, app } = server;
  return {
    url,
    app,
    context,
    db: database.db,
    dataDir,
    clock,
    logLines,
    nobody: createClient(url),
    member,
    openSocket,
    close,
  };
}

/** A server for the running test alone. */
export async function startTestServer(environment?: Record<string, string>) {
  const server = await launchTestServer(environment);
  onTestFinished(server.close);
  return server;
}

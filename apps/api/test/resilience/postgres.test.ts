import { randomUUID } from 'node:crypto';
import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { memberEndpoints } from '@pet-friends/contracts/members';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openServedDatabase } from '@/db/served-database';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { readSettings } from '@/settings';
import { temporaryFolder } from '../import/support';
import { eventually } from '../operations/site';
import { say, startChat } from '../support/friends';
import { startPostgres } from '../support/private-postgres';
import { HAS_POSTGRES } from '../support/test-database';
import { importVenues } from '../support/venues';
import { createVisitors } from '../support/visitors';
import { ALL_ANSWER, lifelines, VET } from './support';

async function connectTo(url: string | undefined) {
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** A server on a PostgreSQL of its own, as a user whose connections can be limited. */
async function startOnOwnPostgres() {
  const dataDir = await temporaryFolder();
  await chmod(dataDir, 0o755);
  const postgres = await startPostgres(join(dataDir, 'postgres'), ['fsync=off']);
  onTestFinished(async () => void (await postgres.stop()));
  const admin = await connectTo(postgres.url);
  await admin.query('create user pets; grant all on schema public to pets');
  const url = postgres.url.replace('postgres@', 'pets@');
  const settings = readSettings({ DATA_DIR: dataDir, DATABASE_URL: url });
  const database = await openServedDatabase(settings);
  const logLines: string[] = [];
  const log = createLog({ write: (line) => void logLines.push(line) });
  const server = await assembleServer({ settings, database, log, webFolder: dataDir });
  onTestFinished(server.close);
  const { db } = database;
  await importVenues({ db, context: server.context, clock: { now: Date.now() } }, [VET]);
  const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const ada = await createVisitors(address, db, Date.now).member('ada');
  // As at a start: she has a session, and has made no call yet.
  await server.context.knownSessions.reload();
  return { postgres, admin, ada, logLines };
}

describe.runIf(HAS_POSTGRES)('while PostgreSQL', () => {
  test('is down, searches answer, other calls get 503, and /health says so', async () => {
    const { postgres, ada, logLines } = await startOnOwnPostgres();
    await postgres.stop();
    expect(await lifelines(ada)).toEqual({ ...ALL_ANSWER, health: 503 });
    const { status, headers } = await ada.send(memberEndpoints.readOwn);
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
    expect(logLines.join()).toContain('PostgreSQL gave no connection');
  });

  test('is out of connections, the same holds, and the server recovers', async () => {
    const { admin, ada, logLines } = await startOnOwnPostgres();
    await admin.query('alter user pets connection limit 0');
    await admin.query(
      "select pg_terminate_backend(pid, 60000) from pg_stat_activity where usename = 'pets'",
    );
    expect(await lifelines(ada)).toEqual({ ...ALL_ANSWER, health: 503 });
    expect((await ada.send(memberEndpoints.readOwn)).status).toBe(503);
    expect(logLines.join()).toContain('too many connections');
    await admin.query('alter user pets connection limit -1');
    await eventually(async () => expect(await lifelines(ada)).toEqual(ALL_ANSWER));
  });

  test('has one table locked, only the calls that need it fail, however many they are', async () => {
    const { server, ada, bob, friendshipId } = await startChat();
    const other = await connectTo(server.databaseUrl);
    await other.query('begin; lock table posts');
    const needPosts = Array.from({ length: 30 }, () => [
      ada.send(feedEndpoints.list, { query: {} }),
      ada.send(feedEndpoints.like, { params: { id: randomUUID() } }),
    ]).flat();
    // From the first time-out on, such calls no longer wait with a connection in hand.
    expect(new Set((await Promise.all(needPosts)).map(({ status }) => status))).toEqual(
      new Set([503]),
    );
    const more = Array.from({ length: 30 }, () => ada.send(feedEndpoints.list, { query: {} }));
    expect((await say(bob, friendshipId, 'Unaffected')).status).toBe(200);
    expect(await lifelines(bob)).toEqual(ALL_ANSWER);
    await Promise.all(more);

    await other.query('rollback');
    await ada.call(feedEndpoints.list, { query: {} });
  });

  test('has the sessions and the venues locked, searches still answer', async () => {
    const { server, ada } = await startChat();
    await importVenues(server, [VET]);
    await server.context.knownSessions.reload();
    const other = await connectTo(server.databaseUrl);
    await other.query('begin; lock table sessions, users, venue_versions, venue_state');
    expect(await lifelines(ada)).toEqual(ALL_ANSWER);
  });
});

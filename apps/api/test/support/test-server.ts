import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { closeAccount, eraseClosedAccount } from '@/services/account/delete-account';
import { readSettings } from '@/settings';
import { serveTestDatabase } from './test-database';
import { createVisitors } from './visitors';

export const TEST_NOW = Date.parse('2027-01-06T12:00:00Z');

export type TestServer = Awaited<ReturnType<typeof launchTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['member']>>;

/** The real server on an empty database, with a clock that the test moves. The caller closes it. */
export async function launchTestServer(environment: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-'));
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMITS: 'off', ...environment });
  const database = await serveTestDatabase(dataDir);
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
  await server.firstChores;
  const url = await server.app.listen({ port: 0, host: '127.0.0.1' });
  const { closeSockets, ...visitors } = createVisitors(url, database.db, () => clock.now);

  async function close() {
    closeSockets();
    await server.close();
    await database.drop();
    await rm(dataDir, { recursive: true, force: true });
  }

  const { context, app, metricsApp } = server;

  /** For members who have no password to delete their account with. */
  async function deleteAccount({ id }: { id: string }) {
    await context.db.transaction().execute((trx) => closeAccount(trx, id));
    await eraseClosedAccount(context, id);
  }

  return {
    url,
    app,
    metricsApp,
    context,
    db: database.db,
    databaseUrl: database.databaseUrl,
    dataDir,
    clock,
    logLines,
    ...visitors,
    deleteAccount,
    close,
  };
}

/** A server for the running test alone. */
export async function startTestServer(environment?: Record<string, string>) {
  const server = await launchTestServer(environment);
  onTestFinished(server.close);
  return server;
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@pet-friends/core/time';
import { onTestFinished, vi } from 'vitest';
import { openDatabase } from '@/db/database';
import type { Running } from '../support/programs';
import { createPostgresDatabase, HAS_POSTGRES } from '../support/test-database';
import { createVisitors } from '../support/visitors';
import { run, startServing } from './support';

export type Site = Awaited<ReturnType<typeof launchSite>>;
export type ServerProcess = Awaited<ReturnType<Site['serve']>>;

/** Empty data, as an operator has it, for real processes to share. The caller closes it. */
export async function launchSite(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-site-'));
  const created =
    HAS_POSTGRES && !settings.DATABASE_URL ? await createPostgresDatabase() : undefined;
  const databaseUrl = settings.DATABASE_URL ?? created?.databaseUrl ?? '';
  const environment = {
    RATE_LIMITS: 'off',
    ...settings,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
  };
  const programs: Running[] = [];
  let opening: ReturnType<typeof openDatabase> | undefined;

  async function serve() {
    const program = await startServing(environment);
    programs.push(program);
    // Only now, so that it is the servers that make the tables.
    const { db } = await (opening ??= openDatabase({ dataDir, databaseUrl }));
    const url = program.announced;
    return { ...program, url, db, ...createVisitors(url, db, Date.now) };
  }

  async function close() {
    await Promise.all(programs.map((program) => program.stop('SIGKILL')));
    await (await opening)?.db.destroy();
    await created?.drop();
    await rm(dataDir, { recursive: true, force: true });
  }

  return {
    dataDir,
    environment,
    serve,
    command: (...words: string[]) => run(words, environment),
    close,
  };
}

/** A site for the running test alone. */
export async function startSite(settings?: Record<string, string>) {
  const site = await launchSite(settings);
  onTestFinished(site.close);
  return site;
}

/** Tries until it passes, with patience enough for a busy machine. */
export function eventually<T>(check: () => T | Promise<T>) {
  return vi.waitFor(check, { timeout: MINUTE_MS, interval: 50 });
}

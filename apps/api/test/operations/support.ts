import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openDatabase } from '@/db/database';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { readSettings } from '@/settings';

export const settingsFor = (dataDir: string) =>
  readSettings({ DATA_DIR: dataDir, RATE_LIMITS: 'off' });

/** Runs the command in a process of its own. */
export function run(words: string[], environment: Record<string, string>) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', ...words], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATABASE_URL: '', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
}

/** The real server on a data folder's own SQLite file. The caller closes it. */
export async function serveFolder(dataDir: string, now = Date.now) {
  const settings = settingsFor(dataDir);
  const server = await assembleServer({
    settings,
    database: await openDatabase(settings),
    log: createLog({ write: () => undefined }),
    webFolder: join(dataDir, 'web'),
    now,
  });
  return { ...server, url: await server.app.listen({ port: 0, host: '127.0.0.1' }) };
}

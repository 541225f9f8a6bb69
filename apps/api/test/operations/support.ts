import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openServedDatabase } from '@/db/served-database';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { readSettings } from '@/settings';
import { run as runProgram, startProgram } from '../support/programs';

export const settingsFor = (dataDir: string) =>
  readSettings({ DATA_DIR: dataDir, RATE_LIMITS: 'off' });

const COMMAND = ['--import', 'tsx', 'src/cli/main.ts'];

function optionsFor(environment: Record<string, string>) {
  return {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATABASE_URL: '', HOST: '127.0.0.1', PORT: '0', ...environment },
  };
}

/** Runs the command in a process of its own. */
export function run(words: string[], environment: Record<string, string>) {
  return runProgram(process.execPath, [...COMMAND, ...words], optionsFor(environment));
}

/** Runs `serve` in a process of its own. The caller stops it. */
export function startServing(environment: Record<string, string>) {
  const command = [process.execPath, ...COMMAND, 'serve'];
  return startProgram(command, /(?<=serving at )\S+/, optionsFor(environment));
}

/** The real server on a data folder's own SQLite file. The caller closes it. */
export async function serveFolder(dataDir: string, now = Date.now) {
  const settings = settingsFor(dataDir);
  const server = await assembleServer({
    settings,
    database: await openServedDatabase(settings),
    log: createLog({ write: () => undefined }),
    webFolder: join(dataDir, 'web'),
    now,
  });
  await server.firstChores;
  return { ...server, url: await server.app.listen({ port: 0, host: '127.0.0.1' }) };
}

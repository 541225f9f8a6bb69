import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI = fileURLToPath(new URL('../../../dist/server/cli.mjs', import.meta.url));

export type Server = Awaited<ReturnType<typeof launchServer>>;

/** The built server on data of its own. The developer's own settings never reach it. */
export async function launchServer(settings: Record<string, string>) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-e2e-'));
  const env = { DATA_DIR: dataDir, PORT: '0', RATE_LIMITS: 'off', ...settings };
  let child: ChildProcess;

  function start() {
    child = spawn(process.execPath, [CLI, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    return new Promise<string>((resolve, reject) => {
      createInterface(child.stdout!).on('line', (line) => {
        const address = /serving at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      child.once('exit', () => reject(new Error('The server did not start')));
    });
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  const url = await start();
  env.PORT = new URL(url).port;
  return {
    url,
    dataDir,
    stop,
    /** Kills the server if it runs, and starts it at the same address on the same data. */
    async restart() {
      await stop();
      await start();
    },
    /** Runs an operator's command on this server's data, and gives what it printed. */
    async cli(...args: string[]) {
      return (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;
    },
    async dispose() {
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../../../dist/server/cli.mjs', import.meta.url));

/** The built server on data of its own, so that a test may stop it and start it again. */
export async function launchServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-e2e-'));
  let child: ChildProcess;

  async function start(port: string) {
    const settings = {
      DATA_DIR: dataDir,
      DATABASE_URL: '',
      HOST: '',
      PORT: port,
      RATE_LIMITS: 'off',
    };
    child = spawn(process.execPath, [CLI, 'serve'], {
      env: { ...process.env, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    for await (const line of createInterface(child.stdout!)) {
      const [address] = /http:\/\/\S+/.exec(line) ?? [];
      if (address) return address;
    }
    throw new Error('The server did not start');
  }

  async function kill() {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  const url = await start('0');
  return {
    url,
    async restart() {
      await kill();
      await start(new URL(url).port);
    },
    async close() {
      await kill();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

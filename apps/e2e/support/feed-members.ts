import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join as joinPath } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { test as base, type Browser, type BrowserContext } from '@playwright/test';
import { createClient } from '../../api/test/support/client';
import { sampleDog } from '../../api/test/support/samples';

export { expect } from '@playwright/test';

const CLI = fileURLToPath(new URL('../../../dist/server/cli.mjs', import.meta.url));

/** All members share one Feed and one queue, so each test has a built server to itself. */
async function startCommunity(browser: Browser) {
  const DATA_DIR = await mkdtemp(joinPath(tmpdir(), 'pet-friends-'));
  const env = { DATA_DIR, PORT: '0', RATE_LIMITS: 'off' };
  const server = spawn(process.execPath, [CLI, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')))!;
  const devices: BrowserContext[] = [];

  async function join(username: string, { moderator = false } = {}) {
    const { token, user } = await createClient(url).call(authEndpoints.signIn, {
      body: { email: `mail.${username}@example.org`, password: 'a long password' },
    });
    const client = createClient(url, token);
    await client.call(memberEndpoints.updateOwn, { body: { username, lat: 52.52, lon: 13.4 } });
    const dog = await client.call(dogEndpoints.create, { body: sampleDog() });
    if (moderator)
      await promisify(execFile)(process.execPath, [CLI, 'grant-moderator', username], { env });

    /** Opens a page of the app on a new device, signed in. */
    async function open(path: string) {
      const value = JSON.stringify({ version: 1, state: { token, memberId: user.id } });
      const origins = [{ origin: url, localStorage: [{ name: 'session', value }] }];
      const device = await browser.newContext({
        baseURL: url,
        storageState: { cookies: [], origins },
      });
      devices.push(device);
      const page = await device.newPage();
      await page.goto(`/app/${path}`);
      return page;
    }
    return { ...client, dog, open };
  }

  async function close() {
    await Promise.all(devices.map((device) => device.close()));
    if (server.kill('SIGKILL')) await once(server, 'exit');
    await rm(DATA_DIR, { recursive: true, force: true });
  }
  return { join, close };
}

export const test = base.extend<Pick<Awaited<ReturnType<typeof startCommunity>>, 'join'>>({
  async join({ browser }, provide) {
    const { join, close } = await startCommunity(browser);
    await provide(join);
    await close();
  },
});

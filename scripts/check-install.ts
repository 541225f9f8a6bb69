import { execFileSync } from 'node:child_process';
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startProgram } from '../apps/api/test/support/programs';

// Fails unless the package, installed outside the checkout, serves the API, the samples and the app.

const scratch = mkdtempSync(join(tmpdir(), 'pet-friends-install-'));

function npm(words: string[], cwd?: string): string {
  return execFileSync('npm', words, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function checkServing(address: string): Promise<void> {
  async function read(path: string, request?: RequestInit): Promise<string> {
    const reply = await fetch(new URL(path, address), request);
    assert.equal(reply.status, 200, path);
    return reply.text();
  }
  const { token } = JSON.parse(
    await read('/auth/signin', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        email: 'owner@example.org',
        password: 'a long walk home',
        create: true,
      }),
    }),
  ) as { token: string };
  const signedIn = { headers: { authorization: `Bearer ${token}` } };
  assert.match(await read('/venues?lat=52.52&lon=13.4', signedIn), /"sample":true/);
  assert.match(await read('/cities?q=münchen', signedIn), /"Munich"/);
  const script = /<script src="([^"]+)"/.exec(await read('/'))?.[1];
  assert.ok(script, 'the app has a script');
  await read(script);
}

async function check(name: string, source: string): Promise<void> {
  console.error(`• Installing from ${name}`);
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', '--no-audit', '--no-fund', source], folder);
  const server = await startProgram(
    [join(folder, 'node_modules/.bin/pet-friends-map'), 'serve'],
    /http:\/\/127\.0\.0\.1:\d+/,
    { cwd: folder, env: { PATH: process.env.PATH, PORT: '0' } },
  );
  await checkServing(server.announced).finally(() => server.stop());
  console.log(`Installed from ${name}, it serves the API, the sample places and the app.`);
}

try {
  const archive = npm(['pack', '--silent', '--pack-destination', scratch]).trim();
  await check('npm-pack', join(scratch, archive));
  await check('git', `git+${pathToFileURL(process.cwd()).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}

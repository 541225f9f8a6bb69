import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { grantModerator } from '@/cli/grant-moderator';
import { resetPassword } from '@/cli/reset-password';
import { openServedDatabase } from '@/db/served-database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { createLog } from '@/log';
import { assembleServer } from '@/server';
import { tidyAccounts } from '@/services/account/tidy';
import { readSettings } from '@/settings';
import { createClient } from '../support/client';
import { ADA, signedInDevice } from './support';

const { password } = ADA;

/** A server on a SQLite file, which the operator's commands find through DATA_DIR. */
async function startOnDisk() {
  const dataDir = await mkdtemp(join(tmpdir(), 'pet-friends-'));
  const settings = readSettings({ DATA_DIR: dataDir });
  const database = await openServedDatabase(settings);
  const server = await assembleServer({ settings, database, log: createLog(), webFolder: dataDir });
  await server.firstChores;
  vi.stubEnv('DATA_DIR', dataDir).stubEnv('DATABASE_URL', '');
  onTestFinished(async () => {
    vi.unstubAllEnvs().restoreAllMocks();
    await server.close();
    await rm(dataDir, { recursive: true });
  });

  // Another process reads the files, since closing one here would release SQLite's locks.
  async function filesHold(text: string) {
    const files = (await readdir(dataDir)).filter((name) => name.startsWith(SQLITE_FILE_NAME));
    const print =
      'for (const file of process.argv.slice(1)) process.stdout.write(fs.readFileSync(file))';
    return execFileSync(process.execPath, ['-e', print, ...files], {
      cwd: dataDir,
      maxBuffer: Infinity,
    }).includes(text);
  }
  return {
    ...server,
    dataDir,
    filesHold,
    url: await server.app.listen({ port: 0, host: '127.0.0.1' }),
  };
}

test('a changed or deleted address is gone from the SQLite file and its log, and others stay', async () => {
  const server = await startOnDisk();
  const ada = await signedInDevice(server);
  await signedInDevice(server, { email: 'ben@example.com', password });
  expect(await server.filesHold(ADA.email)).toBe(true);

  await ada.call(accountEndpoints.changeAddress, {
    body: { email: 'moved@example.com', password },
  });
  expect([await server.filesHold(ADA.email), await server.filesHold('moved@')]).toEqual([
    false,
    true,
  ]);
  await ada.call(accountEndpoints.remove, { body: { password } });
  expect(await server.filesHold('moved@')).toBe(false);
  expect((await signedInDevice(server, { email: 'ben@example.com', password })).isNew).toBe(false);
});

test('a long reader, such as a backup, only puts the scrub off until the next chore', async () => {
  const server = await startOnDisk();
  const ada = await signedInDevice(server);
  const reader = new Sqlite(join(server.dataDir, SQLITE_FILE_NAME));
  reader.exec('begin; select * from users');
  await ada.call(accountEndpoints.remove, { body: { password } });
  expect(await server.filesHold(ADA.email)).toBe(true);
  reader.close();
  await tidyAccounts(server.context);
  expect(await server.filesHold(ADA.email)).toBe(false);
});

test('grant-moderator and reset-password work beside a running server, and print no address', async () => {
  const server = await startOnDisk();
  const ada = await signedInDevice(server);
  await ada.call(memberEndpoints.updateOwn, { body: { username: 'rex' } });
  const printing = vi.spyOn(console, 'log').mockReturnValue();
  await grantModerator('Rex');
  await resetPassword('rex');

  const printed = printing.mock.calls.join('\n');
  const [recoveryCode] = /\w{5}(-\w{5}){3}/.exec(printed)!;
  const { user } = await createClient(server.url).call(authEndpoints.recover, {
    body: { email: ADA.email, recoveryCode, newPassword: password },
  });
  expect(user.role).toBe('moderator');
  expect(printed).not.toContain('@');
  await expect(grantModerator('nobody')).rejects.toThrow('no member has the username "nobody"');
  await expect(resetPassword('nobody')).rejects.toThrow('no member has the username "nobody"');
});

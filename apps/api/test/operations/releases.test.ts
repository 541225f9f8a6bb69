import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { mediaEndpoints } from '@pet-friends/contracts/media';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../../package.json';
import { temporaryFolder } from '../import/support';
import { createClient } from '../support/client';
import { exportOf } from '../support/export';
import { startTestServer, TEST_NOW } from '../support/test-server';
import { setUpFeatures } from '../sweep/calls';
import { createWorld } from '../sweep/world';
import { dumpOf } from './dump';
import { serveFolder } from './support';

// Each release adds its data once, by running this file on SQLite with RECORD_RELEASE=1
// and formatting the result.
// What an earlier release recorded is never edited.

const RELEASES = fileURLToPath(new URL('releases', import.meta.url));
const PASSWORD = 'a long walk home';

if (process.env.RECORD_RELEASE) {
  test('this release is recorded', async () => {
    const world = await createWorld(await startTestServer());
    await setUpFeatures(world);
    const { call, password } = world.owner;
    await call(accountEndpoints.changePassword, { body: { password, newPassword: PASSWORD } });
    const exported = await exportOf(world.owner, PASSWORD);
    const dump = await dumpOf(world.server.db);
    expect(dump).toContain(exported.email);
    await mkdir(join(RELEASES, version), { recursive: true });
    await writeFile(join(RELEASES, version, 'database.sql'), dump);
    await writeFile(join(RELEASES, version, 'export.json'), JSON.stringify(exported));
  });
}

test.each(readdirSync(RELEASES))('a data folder of release %s opens whole', async (release) => {
  const read = (name: string) => readFile(join(RELEASES, release, name), 'utf8');
  const exported = JSON.parse(await read('export.json'));
  // Paths are spelled out, since they are part of what a release wrote.
  const dataDir = await temporaryFolder();
  const sqlite = new Sqlite(join(dataDir, 'pet-friends.sqlite')).exec(await read('database.sql'));
  const key = sqlite
    .prepare("select key from media where state != 'deleted'")
    .pluck()
    .get() as string;
  sqlite.close();
  const folder = join(dataDir, 'media', key.slice(0, 2));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, key), 'a stored file');

  const server = await serveFolder(dataDir, () => TEST_NOW);
  onTestFinished(server.close);
  const body = { email: exported.email, password: PASSWORD };
  const { token } = await createClient(server.url).call(authEndpoints.signIn, { body });
  const member = createClient(server.url, token);
  // Files of one instant are in no set order.
  const media = expect.arrayContaining(exported.media);
  // Signing in has added a session.
  const sessions = expect.arrayContaining(
    exported.sessions.map((one: object) => expect.objectContaining(one)),
  );
  expect(await exportOf(member, PASSWORD)).toMatchObject({ ...exported, sessions, media });
  const file = await member.send(mediaEndpoints.download, { params: { key }, query: {} });
  expect(file.text).toBe('a stored file');
});

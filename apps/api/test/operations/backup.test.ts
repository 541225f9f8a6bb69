import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { mediaEndpoints } from '@pet-friends/contracts/media';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, onTestFinished, test } from 'vitest';
import { makeBackup } from '@/backup/make-backup';
import { restoreBackup } from '@/backup/restore-backup';
import { openDatabase } from '@/db/database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { createMember } from '@/services/members/write-members';
import { temporaryFolder } from '../import/support';
import { createClient } from '../support/client';
import { sampleDog, samplePhoto } from '../support/samples';
import { run, serveFolder, settingsFor } from './support';

/** Adds members to a data folder, and counts all that it then has. */
async function membersIn(dataDir: string, adding = 0) {
  const { db } = await openDatabase(settingsFor(dataDir));
  for (let added = 0; added < adding; added++) await createMember(db, 0);
  const members = await db.selectFrom('users').select('id').execute();
  await db.destroy();
  return members.length;
}

/** A data folder with three members, and its backup from when it had one. */
async function backedUpFolder() {
  const [dataDir, backup] = [await temporaryFolder(), await temporaryFolder()];
  await membersIn(dataDir, 1);
  await makeBackup(settingsFor(dataDir), backup);
  await membersIn(dataDir, 2);
  return { dataDir, backup, settings: settingsFor(dataDir) };
}

test('a backup taken under writes restores whole, media included', async () => {
  const [live, backup, restored] = [
    await temporaryFolder(),
    await temporaryFolder(),
    await temporaryFolder(),
  ];
  const server = await serveFolder(live);
  onTestFinished(server.close);
  const { token } = await createClient(server.url).call(authEndpoints.signIn, {
    body: { email: 'ana@example.com', password: 'a long walk home', create: true },
  });
  const ana = createClient(server.url, token);
  await ana.call(memberEndpoints.updateOwn, { body: { username: 'ana' } });
  const { key } = (await ana.upload(await samplePhoto())).body as { key: string };
  await ana.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [key] }) });

  let isCopying = true;
  const copying = run(['backup', backup], { DATA_DIR: live }).finally(() => (isCopying = false));
  while (isCopying) await ana.upload(await samplePhoto());
  await copying;
  expect((await readdir(backup)).sort()).toEqual(['media', SQLITE_FILE_NAME]);
  await run(['restore', backup], { DATA_DIR: restored });

  const again = await serveFolder(restored);
  onTestFinished(again.close);
  const anaAgain = createClient(again.url, token);
  expect(await again.context.db.selectFrom('dogs').selectAll().execute()).toEqual(
    await server.context.db.selectFrom('dogs').selectAll().execute(),
  );
  for (const query of [{}, { size: 'thumb' as const }]) {
    const input = { params: { key }, query };
    const { text } = await ana.send(mediaEndpoints.download, input);
    expect(await anaAgain.send(mediaEndpoints.download, input)).toMatchObject({
      status: 200,
      text,
    });
  }
});

test('a restore replaces data only when forced', async () => {
  const { dataDir, backup, settings } = await backedUpFolder();
  await expect(restoreBackup(settings, backup)).rejects.toThrow('add --force');
  expect(await membersIn(dataDir)).toBe(3);
  await run(['restore', backup, '--force'], { DATA_DIR: dataDir });
  expect(await membersIn(dataDir)).toBe(1);
});

test('a restore is refused while a server has the data open', async () => {
  const { dataDir, backup } = await backedUpFolder();
  const { db } = await openDatabase(settingsFor(dataDir));
  onTestFinished(() => db.destroy());
  await expect(run(['restore', backup, '--force'], { DATA_DIR: dataDir })).rejects.toThrow(
    'stop the server',
  );
  expect(await membersIn(dataDir)).toBe(3);
});

test('a damaged or missing backup leaves the data as it is', async () => {
  const { dataDir, backup, settings } = await backedUpFolder();
  await writeFile(join(backup, SQLITE_FILE_NAME), 'Only some words. '.repeat(100));
  const force = { force: true };
  await expect(restoreBackup(settings, backup, force)).rejects.toThrow('not a database');
  await expect(restoreBackup(settings, join(backup, 'x'), force)).rejects.toThrow('no finished');
  expect(await membersIn(dataDir)).toBe(3);
});

test('a damaged database can be replaced', async () => {
  const { dataDir, backup, settings } = await backedUpFolder();
  await writeFile(join(dataDir, SQLITE_FILE_NAME), 'Only some words. '.repeat(100));
  await restoreBackup(settings, backup, { force: true });
  expect(await membersIn(dataDir)).toBe(1);
});

test('a backup refuses a used folder, the data folder, no data and PostgreSQL', async () => {
  const { dataDir, backup, settings } = await backedUpFolder();
  const empty = await temporaryFolder();
  await expect(makeBackup(settings, backup)).rejects.toThrow('not empty');
  await expect(makeBackup(settings, join(dataDir, 'copy'))).rejects.toThrow('outside');
  await expect(makeBackup(settingsFor(empty), backup)).rejects.toThrow('no database');
  const onPostgres = { dataDir, databaseUrl: 'postgres://unused' };
  await expect(makeBackup(onPostgres, empty)).rejects.toThrow('pg_dump');
});

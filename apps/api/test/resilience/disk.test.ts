import { join } from 'node:path';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, type Db } from '@/db/database';
import { openServedDatabase } from '@/db/served-database';
import { ADA, signedInDevice } from '../account/support';
import { temporaryFolder } from '../import/support';
import { say, startChat } from '../support/friends';
import { filesOnDisk } from '../support/media';
import { samplePhoto } from '../support/samples';
import { sampleStroll } from '../support/walks';

test('with only the reserve left, uploads and walks stop; signing in, chat and deleting go on', async () => {
  const { server, ada, friendshipId } = await startChat();
  server.context.settings.diskReserveBytes = Number.MAX_SAFE_INTEGER;

  const upload = await ada.upload(await samplePhoto());
  const walk = await ada.send(walkEndpoints.save, sampleStroll(server.clock.now - HOUR_MS, 5));
  expect([upload.status, walk.status, await filesOnDisk(server)]).toEqual([507, 507, []]);
  expect(server.logLines[0]).toContain('The disk is full');

  expect((await say(ada, friendshipId, 'Still here')).status).toBe(200);
  const newcomer = await signedInDevice(server);
  await newcomer.call(accountEndpoints.remove, { body: { password: ADA.password } });
});

test.each([
  ['a command', openDatabase],
  ['a server', openServedDatabase],
])(
  'when SQLite runs out of room, %s is told so, stores no part, and can go on',
  async (_, open) => {
    const dataDir = join(await temporaryFolder(), 'data');
    const { db } = await open({ dataDir, databaseUrl: undefined });
    onTestFinished(() => db.destroy());
    await sql`create table ballast (content blob)`.execute(db);
    await sql`pragma max_page_count = 1000`.execute(db);
    const add = (into: Db, bytes: number) =>
      sql`insert into ballast values (zeroblob(${bytes}))`.execute(into);

    const overflow = db.transaction().execute(async (trx) => {
      await add(trx, 1);
      await add(trx, 10_000_000);
    });
    await expect(overflow).rejects.toThrow('database or disk is full');
    await db.transaction().execute((trx) => add(trx, 2));
    const { rows } = await sql`select length(content) as bytes from ballast`.execute(db);
    expect(rows).toEqual([{ bytes: 2 }]);
  },
);

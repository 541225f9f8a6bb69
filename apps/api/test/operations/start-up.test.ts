import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '@/db/database';
import { migrate } from '@/db/migrate';
import { temporaryFolder } from '../import/support';
import { createPostgresDatabase, HAS_POSTGRES, openTestDatabase } from '../support/test-database';
import { run } from './support';

/** A port whose owner hangs up on everyone. */
async function takenPort() {
  const owner = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(owner, 'listening');
  onTestFinished(() => void owner.close());
  return String((owner.address() as AddressInfo).port);
}

async function expectOneLine(environment: Record<string, string>, line: string) {
  const serving = run(['serve'], { DATA_DIR: await temporaryFolder(), ...environment });
  await expect(serving).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^pet-friends-map: ${line}\n$`)),
  });
}

test('a taken port is named', async () => {
  const PORT = await takenPort();
  await expectOneLine({ PORT }, `port ${PORT} is taken.*`);
});

test('a data folder that cannot be written is named', async () => {
  const file = join(await temporaryFolder(), 'file');
  await writeFile(file, '');
  await expectOneLine({ DATA_DIR: join(file, 'data') }, 'cannot write to .*: check DATA_DIR');
});

test('a PostgreSQL that does not answer is named', async () => {
  const DATABASE_URL = `postgres://pets@127.0.0.1:${await takenPort()}/pets`;
  await expectOneLine({ DATABASE_URL }, 'cannot connect to PostgreSQL .*: check DATABASE_URL');
});

test('a command that needs members makes no database in a mistyped folder', async () => {
  const parent = await temporaryFolder();
  const granting = run(['grant-moderator', 'ada'], { DATA_DIR: join(parent, 'dtaa') });
  await expect(granting).rejects.toThrow(/there is no database in .*dtaa: check DATA_DIR/);
  expect(await readdir(parent)).toEqual([]);
});

test.runIf(HAS_POSTGRES)('six that open an empty PostgreSQL at once all succeed', async () => {
  const dataDir = await temporaryFolder();
  for (let round = 0; round < 3; round++) {
    const { databaseUrl, drop } = await createPostgresDatabase();
    onTestFinished(drop);
    const opening = Array.from({ length: 6 }, async () => {
      const { db } = await openDatabase({ dataDir, databaseUrl });
      await db.destroy();
    });
    const outcomes = await Promise.allSettled(opening);
    expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
  }
});

test('a database from a newer release is refused', async () => {
  const { db, drop } = await openTestDatabase(await temporaryFolder());
  onTestFinished(() => db.destroy().then(drop));
  await sql`insert into kysely_migration values ('2999-01-01-01-later', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await expect(migrate(db)).rejects.toThrow('written by a newer release');
});

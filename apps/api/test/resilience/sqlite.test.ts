import { join } from 'node:path';
import { memberEndpoints } from '@pet-friends/contracts/members';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { startSite } from '../operations/site';
import { say, startChat } from '../support/friends';
import { HAS_POSTGRES } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { importVenues } from '../support/venues';
import { ALL_ANSWER, lifelines, VET } from './support';

describe.skipIf(HAS_POSTGRES)('on SQLite', () => {
  test("under another process's write lock only writes wait, and not for ever", async () => {
    const { server, ada, bob, friendshipId, historyOf } = await startChat();
    await importVenues(server, [VET]);
    const other = new Sqlite(join(server.dataDir, SQLITE_FILE_NAME)).exec('begin immediate');
    const refused = Promise.all([say(ada, friendshipId, 'One'), say(bob, friendshipId, 'Two')]);

    expect(await lifelines(bob)).toEqual(ALL_ANSWER);
    expect(await historyOf(bob)).toEqual([]);
    for (const { status, headers } of await refused)
      expect([status, headers.get('retry-after')]).toEqual([503, '5']);
    expect(server.logLines[0]).toContain('write lock');

    const waiting = say(ada, friendshipId, 'Three');
    await lifelines(bob);
    other.close();
    expect((await waiting).body).toMatchObject({ message: { seq: 1 } });
  });

  test('reads go on beside an open transaction, and see none of it', async () => {
    const server = await startTestServer();
    const ada = await server.member('ada');
    const failing = server.db.transaction().execute(async (trx) => {
      await trx.updateTable('users').set({ username: 'renamed' }).execute();
      expect((await ada.call(memberEndpoints.readOwn)).username).toBe('ada');
      await sql`select * from missing`.execute(trx);
    });
    await expect(failing).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect((await ada.call(memberEndpoints.readOwn)).username).toBe('ada');
  });

  test('a second server on the folder is refused, until the first has been killed', async () => {
    const site = await startSite();
    const first = await site.serve();
    await expect(site.serve()).rejects.toThrow(`another server is already running on`);
    await first.stop('SIGKILL');
    expect(await lifelines(await (await site.serve()).member('ada'))).toEqual(ALL_ANSWER);
  });
});

import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../import/support';
import { makeFriends, nextEvent, owner, say, TOWN } from '../support/friends';
import { startPostgres } from '../support/private-postgres';
import { HAS_POSTGRES } from '../support/test-database';
import { eventually, startSite } from './site';

async function startOwnPostgres() {
  const parent = await temporaryFolder();
  await chmod(parent, 0o755);
  const start = () => startPostgres(join(parent, 'postgres'), ['fsync=off']);
  let running = await start();
  onTestFinished(async () => void (await running.stop()));
  return {
    site: await startSite({ DATABASE_URL: running.url }),
    stop: (signal?: NodeJS.Signals) => running.stop(signal),
    start: async () => void (running = await start()),
  };
}

describe.runIf(HAS_POSTGRES)('without a restart of their own', () => {
  test.each([
    ['is restarted', 'SIGINT'],
    ['crashes', 'SIGQUIT'],
  ] as const)('two processes recover when PostgreSQL %s', async (_how, signal) => {
    const { site, ...postgres } = await startOwnPostgres();
    const [east, west] = await Promise.all([site.serve(), site.serve()]);
    const [ada, bob] = [await owner(east, 'ada'), await owner(west, 'bob')];
    const friendshipId = await makeFriends(ada, bob);
    const toldToCatchUp = nextEvent(await bob.connect(), 'disconnect');

    await postgres.stop(signal);
    expect((await say(ada, friendshipId, 'Lost?')).status).toBe(503);
    await postgres.start();

    // Any other reason would keep a Socket.IO client from reconnecting by itself.
    expect(await toldToCatchUp).toBe('transport close');
    const arrived = nextEvent(await eventually(bob.connect), 'message:new');
    await eventually(() => ada.call(memberEndpoints.readOwn));
    await say(ada, friendshipId, 'Back again');
    expect(await arrived).toMatchObject({ body: 'Back again', seq: 1 });

    const nearest = async () =>
      (await bob.call(venueSearchEndpoints.search, { query: TOWN })).venues[0]!;
    const { id, ratingCount } = await nearest();
    await ada.call(venueEndpoints.rate, { params: { id }, body: { stars: 5 } });
    await eventually(async () => expect((await nearest()).ratingCount).toBe(ratingCount + 1));
    expect(await Promise.all([east.stop('SIGTERM'), west.stop('SIGTERM')])).toEqual([0, 0]);
  });

  test('a process that lost its link and missed a sign-out finds out', async () => {
    const site = await startSite();
    const [east, west] = await Promise.all([site.serve(), site.serve()]);
    for (let round = 0; round < 2; round++) {
      const bob = await west.member(`bob${round}`);
      const closed = nextEvent(await bob.connect(), 'disconnect');
      await bob.call(venueSearchEndpoints.search, { query: TOWN });
      await sql`select pg_terminate_backend(pid, 60000) from pg_stat_activity
        where datname = current_database() and query ilike 'listen%'`.execute(east.db);
      await east.visit(bob).call(authEndpoints.signOut);
      await closed;
      expect((await bob.send(venueSearchEndpoints.search, { query: TOWN })).status).toBe(401);
    }
  });

  test('a process stops cleanly while PostgreSQL is down', async () => {
    const { site, ...postgres } = await startOwnPostgres();
    const server = await site.serve();
    await postgres.stop();
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

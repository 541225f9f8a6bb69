import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { readDeck } from '@/services/match/deck';
import { listReports } from '@/services/reports/queue';
import { requireVenue } from '@/services/venues/read-venues';
import { standingFacts, standingRating } from '@/services/venues/standing';
import { temporaryFolder } from '../import/support';
import { TEST_NOW } from '../support/test-server';
import { serveFolder } from './support';

const OWNER = `(select id from users where username = 'ownx1')`;

/** Opens the data of release 0.2.0, changed as that release could have changed it. */
async function upgrade(changes: string) {
  const dump = await readFile(new URL('releases/0.2.0/database.sql', import.meta.url), 'utf8');
  const dataDir = await temporaryFolder();
  new Sqlite(join(dataDir, 'pet-friends.sqlite')).exec(dump).exec(changes).close();
  const server = await serveFolder(dataDir, () => TEST_NOW);
  onTestFinished(server.close);
  const { context } = server;
  const queue = async () => (await listReports(context, { status: 'open', limit: 50 })).reports;
  return { context, queue, venue: await requireVenue(context.db, 'v_1') };
}

const storedLead = (value: string) =>
  `update venue_edits set edits = json_set(edits, '$.community.facts.policy.value', '${value}');`;

test('a stored "welcome" that hid an "inside" is counted again', async () => {
  const { venue } = await upgrade(`${storedLead('welcome')}
    update venue_voices set value = 'welcome' where user_id = ${OWNER}`);
  expect(standingFacts(venue).policy).toBe('inside');
});

test('votes that overturned a correction go to the queue', async () => {
  const { venue, queue } = await upgrade(`${storedLead('no')}
    update venue_voices set value = 'no';
    update venue_edits set edits = json_set(edits, '$.facts', json('{"policy":"outside"}'),
      '$.factOrigins', json('{"policy":{"source":"moderator","at":${TEST_NOW - 1}}}'))`);
  expect(standingFacts(venue).policy).toBe('outside');
  expect((await queue()).filter(({ isFromVotes }) => isFromVotes)).toMatchObject([
    { targetId: 'v_1', votes: [{ value: 'no' }, { value: 'no' }] },
  ]);
});

test('members who were already suspended stop counting', async () => {
  const { context, venue } = await upgrade(`
    update users set status = 'suspended' where username in ('frix2', 'strx3');
    update posts set status = 'hidden' where id in (select target_id from reports)`);
  expect(standingRating(venue).ratingCount).toBe(1);
  const posts = await context.db.selectFrom('posts').select('status').distinct().execute();
  expect(posts).toEqual([{ status: 'published' }]);
});

test('a deck holds the dogs that were not yet answered', async () => {
  const { context } = await upgrade('');
  const { id: dogId, ownerId } = await context.db
    .selectFrom('dogs')
    .innerJoin('users', 'users.id', 'dogs.ownerId')
    .select(['dogs.id', 'ownerId'])
    .where('username', '=', 'ownx1')
    .orderBy('dogs.createdAt')
    .executeTakeFirstOrThrow();
  const caller = { id: ownerId, sessionId: '', tier: 'premium', timeZone: 'UTC' } as const;
  const { dogs } = await readDeck(context, caller, { dogId, limit: 50 });
  expect(dogs.map(({ owner }) => owner.username).sort()).toEqual(['modx4', 'strx3', 'strx6']);
});

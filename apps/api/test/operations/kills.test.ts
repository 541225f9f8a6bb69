import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Db } from '@/db/database';
import { activeVenues } from '../import/support';
import { makeFriends, owner } from '../support/friends';
import { download, sampleKey } from '../support/media';
import { WRITE_KINDS, type Phone, type Targets, type Write, type Writer } from './mixed-writes';
import { startSite, type ServerProcess } from './site';

const KILLS = 25;
const DOGS_TO_LIKE = 150;

/** One member's writes of one kind, queued as on a phone: each is sent until it is acknowledged. */
interface Lane {
  member: Writer;
  kind: string;
  waiting?: Write;
  acknowledged: object[];
  last?: Write;
  /** Few kills fall between a commit and its ack, so one phone acts as if each did. */
  missesLastAck: boolean;
}

async function populate(server: ServerProcess) {
  const members = await Promise.all(
    ['ada', 'bob'].map(async (name) => {
      const member = await owner(server, name, { tier: 'premium' });
      return { ...member, photoKey: await sampleKey(member) };
    }),
  );
  const friendshipId = await makeFriends(members[0]!, members[1]!);
  // So that no midnight resets the count of likes.
  await server.db
    .updateTable('usageCounters')
    .set({ resetsAt: Date.now() + DAY_MS })
    .execute();
  const others = Array.from({ length: DOGS_TO_LIKE }, (_, n) => owner(server, `other${n}`));
  const dogIds = (await Promise.all(others)).map(({ dog }) => dog.id);
  return { members, targets: { friendshipId, dogIds, postIds: [] } };
}

async function sendWaiting(lane: Lane, phone: Phone) {
  if (!lane.waiting) return;
  lane.acknowledged.push(await lane.waiting(phone));
  lane.last = lane.waiting;
  lane.waiting = undefined;
}

/** Gives each lane its phone, once that has sent again what was not acknowledged. */
function reconnect(server: ServerProcess, lanes: Lane[]) {
  return Promise.all(
    lanes.map(async (lane) => {
      const member = server.visit(lane.member);
      const phone = { ...member, socket: await member.connect() };
      if (lane.missesLastAck) await lane.last?.(phone);
      await sendWaiting(lane, phone);
      return { lane, phone };
    }),
  );
}

async function killWhileWriting(
  server: ServerProcess,
  lanes: Lane[],
  targets: Targets,
  writesBefore: number,
) {
  let killed: Promise<unknown> | undefined;
  const writing = (await reconnect(server, lanes)).map(async ({ lane, phone }) => {
    while (!killed) {
      lane.waiting = WRITE_KINDS[lane.kind]!.make(lane.acknowledged.length, targets);
      if (!lane.waiting) return;
      await sendWaiting(lane, phone).catch((error: unknown) => {
        if (!killed) throw error;
      });
      if (--writesBefore <= 0) killed ??= server.stop('SIGKILL');
    }
  });
  await Promise.all(writing);
  await killed;
}

async function wrongCounters(db: Db) {
  const { rows } = await sql`
    select 'post likes' as counter from posts
      where like_count != (select count(*) from post_likes where post_id = posts.id)
    union all select 'comments' from posts
      where comment_count != (select count(*) from comments where post_id = posts.id)
    union all select 'likes used' from usage_counters where likes !=
      (select count(*) from likes join dogs on dogs.id = from_dog_id where owner_id = user_id)
    union all select 'last message' from friendships
      where last_seq != (select count(*) from messages)
    union all select 'unread' from chats
      where unread != (select count(*) from messages where sender_id = friend_id)`.execute(db);
  return rows;
}

const inOrder = (rows: object[]) => rows.map((row) => JSON.stringify(row)).sort();

test(
  `killed ${KILLS} times under mixed writes, the server loses none and doubles none`,
  { timeout: 15 * MINUTE_MS },
  async () => {
    const site = await startSite();
    let server = await site.serve();
    const { members, targets } = await populate(server);
    const lanes: Lane[] = members.flatMap((member, index) =>
      Object.keys(WRITE_KINDS).map((kind) => ({
        member,
        kind,
        acknowledged: [],
        missesLastAck: index === 0,
      })),
    );
    const resent = new Set<string>();

    for (const writes of fc.sample(fc.noBias(fc.integer({ min: 10, max: 90 })), KILLS)) {
      await killWhileWriting(server, lanes, targets, writes);
      for (const { kind, waiting } of lanes) if (waiting) resent.add(kind);
      server = await site.serve();
    }
    await reconnect(server, lanes);

    const { db } = server;
    expect([...resent]).toEqual(expect.arrayContaining(['messages', 'posts', 'walks', 'ratings']));
    for (const [kind, { stored }] of Object.entries(WRITE_KINDS)) {
      const acknowledged = lanes.flatMap((lane) => (lane.kind === kind ? lane.acknowledged : []));
      expect(acknowledged.length, kind).toBeGreaterThan(0);
      expect.soft(inOrder(await stored(db)), kind).toEqual(inOrder(acknowledged));
    }
    expect(await wrongCounters(db)).toEqual([]);
    const ratings = (await activeVenues(db)).map(({ community }) => community.ratingCount);
    expect(await WRITE_KINDS.ratings!.stored(db)).toHaveLength(ratings.reduce((a, b) => a + b));
    for (const { mediaKeys } of await db.selectFrom('posts').select('mediaKeys').execute()) {
      expect((await download(server, JSON.parse(mediaKeys)[0])).status).toBe(200);
    }
  },
);

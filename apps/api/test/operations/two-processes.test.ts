import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { generateSampleVenues } from '@/import/samples/generate';
import { activeVenues, csv } from '../import/support';
import {
  friendsOf,
  listen,
  makeFriends,
  nextEvent,
  owner,
  say,
  swipe,
  TOWN,
} from '../support/friends';
import { download, sampleKey } from '../support/media';
import { publish } from '../support/posts';
import { HAS_POSTGRES } from '../support/test-database';
import { eventually, launchSite, type ServerProcess, type Site } from './site';

describe.runIf(HAS_POSTGRES)('two processes on one PostgreSQL', () => {
  let site: Site;
  let east: ServerProcess;
  let west: ServerProcess;
  let pairs = 0;

  beforeAll(async () => {
    site = await launchSite({ RATE_LIMITS: 'on' });
    [east, west] = await Promise.all([site.serve(), site.serve()]);
  });
  afterAll(() => site.close());

  /** Ada calls only the east process, and Bob only the west one. */
  async function strangers() {
    const [ada, bob] = [await owner(east, `ada${++pairs}`), await owner(west, `bob${pairs}`)];
    return { ada, bob, adaSocket: await ada.connect(), bobSocket: await bob.connect() };
  }

  async function friends() {
    const pair = await strangers();
    return { ...pair, friendshipId: await makeFriends(pair.ada, pair.bob) };
  }

  test('started at once on an empty database, they load the samples once', async () => {
    expect(await activeVenues(east.db)).toHaveLength(generateSampleVenues().length);
    const ada = await east.member('early');
    const seenEast = await ada.call(venueSearchEndpoints.search, { query: TOWN });
    const seenWest = await west.visit(ada).call(venueSearchEndpoints.search, { query: TOWN });
    expect(seenEast.venues).toHaveLength(50);
    expect(seenWest.venues.map(({ id }) => id)).toEqual(seenEast.venues.map(({ id }) => id));
  });

  test('likes made on both at once give one friendship, of which both hear', async () => {
    const { ada, bob, adaSocket, bobSocket } = await strangers();
    const news = [adaSocket, bobSocket].map((socket) => nextEvent(socket, 'friendship:new'));
    await Promise.all([swipe(ada, bob), swipe(bob, ada)]);
    const [friendship, ...others] = await friendsOf(ada);
    expect(others).toEqual([]);
    expect(await Promise.all(news)).toMatchObject([{ id: friendship!.id }, { id: friendship!.id }]);
  });

  test('a chat held on both has one order, and read marks cross', async () => {
    const { adaSocket, bobSocket, friendshipId } = await friends();
    const heard = [adaSocket, bobSocket].map((socket) => listen(socket, 'message:new'));
    const seqs = Array.from({ length: 20 }, (_, index) => index + 1);
    for (const seq of seqs) {
      const socket = seq % 2 ? adaSocket : bobSocket;
      socket.emit('message:send', { id: randomUUID(), friendshipId, body: 'Woof' });
    }
    const expected = seqs.map((seq) => expect.objectContaining({ seq }));
    for (const messages of heard) {
      await eventually(() => expect(messages).toEqual(expect.arrayContaining(expected)));
      expect(messages).toHaveLength(20);
    }
    const read = nextEvent(adaSocket, 'message:read');
    bobSocket.emit('message:read', { friendshipId, seq: 20 });
    expect(await read).toMatchObject({ friendshipId, seq: 20 });
  });

  test("messages of every size around a notification's 8,000 bytes cross", async () => {
    const { ada, bobSocket, friendshipId } = await friends();
    const heard = listen(bobSocket, 'message:new');
    // From 7,400 bytes to 8,000, and the rest of the packet adds some 500.
    const bodies = Array.from({ length: 150 }, (_, step) => 7450 + step)
      .map((bytes) => '🐕'.repeat(Math.floor(bytes / 4)) + 'x'.repeat(bytes % 4))
      .concat('🐕'.repeat(2000));
    for (const body of bodies) expect((await say(ada, friendshipId, body)).status).toBe(200);
    await eventually(() => expect(heard.length).toBe(bodies.length));
    expect(heard).toContainEqual(expect.objectContaining({ body: bodies.at(-1) }));
  });

  test.each(['unfriending', 'a block'])('%s ends the chat on the other', async (how) => {
    const { ada, bob, bobSocket, friendshipId } = await friends();
    const ended = nextEvent(bobSocket, 'friendship:ended');
    await (how === 'a block'
      ? ada.call(matchEndpoints.block, { params: { id: bob.id } })
      : ada.call(chatEndpoints.unfriend, { params: { id: friendshipId } }));
    expect(await ended).toEqual({ friendshipId });
    expect((await say(bob, friendshipId, 'Hello?')).body.error?.code).toBe('friendship_ended');
  });

  test('a suspension holds on a socket that is open on the other', async () => {
    const { ada, bob, bobSocket, friendshipId } = await friends();
    const mia = await east.member('mia', { role: 'moderator' });
    const { id } = await ada.call(reportEndpoints.create, {
      body: { targetType: 'dog', targetId: bob.dog.id, reason: 'Rude' },
    });
    const send = () =>
      bobSocket.emitWithAck('message:send', { id: randomUUID(), friendshipId, body: 'Hi' });
    await mia.call(reportEndpoints.decide, {
      params: { id },
      body: { action: 'suspend', removeContent: false },
    });
    expect(await send()).toMatchObject({ error: { code: 'suspended' } });
    await mia.call(reportEndpoints.liftSuspension, { params: { id: bob.id } });
    expect(await send()).toMatchObject({ message: { seq: 1 } });
  });

  test('a sign-out closes the socket on the other, which forgets the token', async () => {
    const { bob, bobSocket } = await strangers();
    await bob.call(venueSearchEndpoints.search, { query: TOWN });
    const closed = nextEvent(bobSocket, 'disconnect');
    await east.visit(bob).call(authEndpoints.signOut);
    await closed;
    expect((await bob.send(venueSearchEndpoints.search, { query: TOWN })).status).toBe(401);
  });

  test("an import, a rating and a moderator's edit reach both searches", async () => {
    const max = await east.member('max', { role: 'moderator' });
    const query = { lat: 10, lon: 10 };
    async function expectEverywhere(venue: object) {
      for (const server of [east, west]) {
        const search = () => server.visit(max).call(venueSearchEndpoints.search, { query });
        await eventually(async () => expect((await search()).venues).toMatchObject([venue]));
      }
    }
    const file = join(site.dataDir, 'places.csv');
    await writeFile(file, csv('name,category,lat,lon', 'Far Bowl,cafe,10,10'));
    await site.command('import-venues', file);
    await expectEverywhere({ name: 'Far Bowl', ratingCount: 0 });

    const { id } = (await max.call(venueSearchEndpoints.search, { query })).venues[0]!;
    await max.call(venueEndpoints.rate, { params: { id }, body: { stars: 4 } });
    await expectEverywhere({ rating: 4, ratingCount: 1 });

    const report = await max.call(reportEndpoints.create, {
      body: { targetType: 'venue', targetId: id, reason: 'Renamed', venueProblem: 'position' },
    });
    await west.visit(max).call(reportEndpoints.decide, {
      params: { id: report.id },
      body: { action: 'correct_venue', changes: { name: 'Near Bowl' } },
    });
    await expectEverywhere({ name: 'Near Bowl', rating: 4 });
  });

  test('a file uploaded to one is posted, served and removed by the other', async () => {
    const { ada, adaSocket } = await strangers();
    const key = await sampleKey(ada);
    const changed = nextEvent(adaSocket, 'feed:changed');
    const { id } = await publish(west.visit(ada), { mediaKeys: [key] });
    await changed;
    const served = await download(west, key);
    expect(served).toMatchObject({ status: 200, bytes: (await download(east, key)).bytes });
    await west.visit(ada).call(feedEndpoints.remove, { params: { id } });
    expect((await download(east, key)).status).toBe(404);
  });

  test("a client's 30 failures an hour are counted across both, also at once", async () => {
    const guesses = Array.from({ length: 40 }, (_, guess) =>
      (guess % 2 ? east : west).nobody.send(authEndpoints.recover, {
        body: { email: `${guess}@example.org`, recoveryCode: 'WRONG', newPassword: 'long enough!' },
      }),
    );
    const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(30).fill(401), ...Array(10).fill(429)]);
  });

  test('neither logged a failure, and one goes on when the other stops', async () => {
    const { ada, bobSocket, friendshipId } = await friends();
    expect(await east.stop('SIGTERM')).toBe(0);
    const arrived = nextEvent(bobSocket, 'message:new');
    await say(west.visit(ada), friendshipId, 'Still here');
    expect(await arrived).toMatchObject({ body: 'Still here' });
    expect([...east.output, ...west.output].filter((line) => !/serving/.test(line))).toEqual([]);
  });
});

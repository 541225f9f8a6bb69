import { matchEndpoints } from '@pet-friends/contracts/match';
import { expect, test } from 'vitest';
import { seedSampleMembers } from '@/demo/members';
import { playOneRound } from '@/demo/play';
import { friendsOf, owner, say, swipe } from './support/friends';
import { startTestServer } from './support/test-server';

test(
  'one person, anywhere, can match and chat with labelled samples',
  { timeout: 60_000 },
  async () => {
    const server = await startTestServer();
    const samples = await seedSampleMembers(server.context);
    expect(await seedSampleMembers(server.context)).toEqual(samples);
    const visitor = await owner(server, 'visitor', { lat: -33.87, lon: 151.21 });
    await playOneRound(server.context, samples);

    const { dogs } = await visitor.call(matchEndpoints.deck, { query: { dogId: visitor.dog.id } });
    expect(dogs.map((dog) => dog.name.endsWith('(sample)'))).toEqual(samples.map(() => true));
    const { friendship } = (await swipe(visitor, { dog: { id: samples[0]!.dogId } })).body;
    await say(visitor, friendship!.id, 'Hello?');
    await playOneRound(server.context, samples);
    expect(await friendsOf(visitor)).toMatchObject([{ unread: 1, friendReadSeq: 1 }]);
  },
);

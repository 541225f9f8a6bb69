import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { expect, test } from 'vitest';
import { addSamplePosts } from '@/demo/posts';
import { sampleKey } from './support/media';
import { sampleDog } from './support/samples';
import { startTestServer } from './support/test-server';

test('sample posts say what they are, and a second start adds none', async () => {
  const server = await startTestServer();
  const members = [await server.member('ada'), await server.member('ben')];
  const authors = [];
  for (const member of members) {
    const body = sampleDog({ photoKeys: [await sampleKey(member)] });
    authors.push({ id: member.id, dogId: (await member.call(dogEndpoints.create, { body })).id });
  }
  await addSamplePosts(server.context, authors);
  await addSamplePosts(server.context, authors);

  const { posts } = await members[0]!.call(feedEndpoints.list, { query: {} });
  const caption = expect.stringMatching(/^Sample post/);
  expect(posts).toMatchObject([
    { caption, likeCount: 1, commentCount: 1 },
    { caption, likeCount: 0 },
  ]);
});

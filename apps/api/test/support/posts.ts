import { feedEndpoints, type PostFields } from '@pet-friends/contracts/feed';
import { sampleKey } from './media';
import type { TestMember } from './test-server';

type Poster = Pick<TestMember, 'call' | 'upload'>;

export async function publish(member: Poster, fields: Partial<PostFields> = {}) {
  const mediaKeys = fields.mediaKeys ?? [await sampleKey(member, fields.mediaType)];
  return member.call(feedEndpoints.create, { body: { mediaType: 'photo', ...fields, mediaKeys } });
}

export async function captionsSeenBy(member: Poster) {
  const { posts } = await member.call(feedEndpoints.list, { query: {} });
  return posts.map((post) => post.caption);
}

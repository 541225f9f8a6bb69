import { randomUUID } from 'node:crypto';
import { feedClientEvents, feedEndpoints } from '@pet-friends/contracts/feed';
import { exercise, exerciseEvent, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = async ({ owner, friend }) => {
  const newPost = async () => ({
    mediaKeys: [await owner.uploadPhoto()],
    mediaType: 'photo' as const,
    caption: 'At the lake',
    dogId: owner.dog.id,
  });
  const publish = async () => ({
    id: (await owner.call(feedEndpoints.create, { body: await newPost() })).id,
  });
  const params = await publish();
  await owner.socket.emitWithAck(feedClientEvents.watch.name, { ids: [params.id] });
  const body = { body: 'What a swimmer' };
  for (const member of [friend, owner]) {
    await member.call(feedEndpoints.like, { params });
    await member.call(feedEndpoints.comment, { params, body });
  }
  const other = await publish();

  return [
    exercise(feedEndpoints.list),
    exercise(feedEndpoints.listOwn),
    exercise(feedEndpoints.read, () => ({ params })),
    exercise(feedEndpoints.create, async () => ({ body: await newPost() })),
    exercise(feedEndpoints.remove, async () => ({ params: await publish() })),
    exercise(feedEndpoints.withdraw, () => ({ params: { id: randomUUID() } })),
    exerciseEvent(feedClientEvents.watch, () => ({ ids: [params.id] })),
    exercise(feedEndpoints.like, () => ({ params: other })),
    exercise(feedEndpoints.unlike, () => ({ params: other })),
    exercise(feedEndpoints.listComments, () => ({ params, query: {} })),
    exercise(feedEndpoints.comment, () => ({ params, body })),
    exercise(feedEndpoints.removeComment, async () => ({
      params: { id: (await owner.call(feedEndpoints.comment, { params, body })).id },
    })),
  ];
};

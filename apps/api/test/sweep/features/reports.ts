import { randomUUID } from 'node:crypto';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { noticeEndpoints } from '@pet-friends/contracts/notices';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME, type Person } from '../world';

export const sweep: FeatureSweep = async ({ owner, friend, stranger, moderator, join }) => {
  const reason = 'This does not belong here';
  const aboutDog = ({ dog }: Person) => ({
    body: { targetType: 'dog' as const, targetId: dog.id, reason },
  });
  const suggestion = { body: { name: 'Corner Café', category: 'cafe' as const, ...HOME } };
  const post = await owner.call(feedEndpoints.create, {
    body: { mediaKeys: [await owner.uploadPhoto()], mediaType: 'photo' },
  });
  await stranger.call(reportEndpoints.create, {
    body: { targetType: 'post', targetId: post.id, reason },
  });
  await stranger.call(reportEndpoints.create, aboutDog(owner));
  await owner.call(reportEndpoints.create, aboutDog(friend));
  await owner.call(reportEndpoints.suggestVenue, suggestion);

  const offender = await join();
  const suspension = async (member: Person) => ({
    params: { id: (await owner.call(reportEndpoints.create, aboutDog(member))).id },
    body: { action: 'suspend' as const, removeContent: false },
  });
  await moderator.call(reportEndpoints.decide, await suspension(offender));

  const comment = await owner.call(feedEndpoints.comment, {
    params: { id: post.id },
    body: { body: 'Hm' },
  });
  const { id } = await stranger.call(reportEndpoints.create, {
    body: { targetType: 'comment', targetId: comment.id, reason },
  });
  await moderator.call(reportEndpoints.decide, { params: { id }, body: { action: 'remove' } });

  return [
    exercise(reportEndpoints.create, () => aboutDog(stranger)),
    exercise(reportEndpoints.suggestVenue, () => suggestion),
    exercise(reportEndpoints.listOpen),
    exercise(reportEndpoints.countOpen),
    // A new member each time, since a verdict can remove the dog.
    exercise(reportEndpoints.decide, async () => suspension(await join())),
    exercise(reportEndpoints.listOpen, () => ({ query: { status: 'decided' as const } })),
    exercise(reportEndpoints.undo, async () => ({
      params: {
        id: (await moderator.call(reportEndpoints.decide, await suspension(await join()))).id,
      },
    })),
    exercise(reportEndpoints.suspend, () => ({ params: { id: offender.id } })),
    exercise(noticeEndpoints.list),
    exercise(noticeEndpoints.acknowledge, () => ({ params: { id: randomUUID() } })),
    exercise(reportEndpoints.listSuspended),
    exercise(reportEndpoints.liftSuspension, () => ({ params: { id: offender.id } })),
  ];
};

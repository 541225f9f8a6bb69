import { randomUUID } from 'node:crypto';
import { chatClientEvents, chatEndpoints } from '@pet-friends/contracts/chat';
import { makeFriends, say } from '../../support/friends';
import { exercise, exerciseEvent, type FeatureSweep } from '../exercise';
import { befriend } from './match';

export const sweep: FeatureSweep = async (world) => {
  const { owner, friend } = world;
  const friendshipId = await world.once(befriend);
  await say(owner, friendshipId, 'Same park tomorrow?');

  const params = { id: friendshipId };
  const newMessage = () => ({ id: randomUUID(), body: 'On our way' });
  const unreadSeq = async () => (await say(friend, friendshipId, 'See you')).body.message.seq;
  return [
    exercise(chatEndpoints.friendships, () => ({ query: {} })),
    exercise(chatEndpoints.friendship, () => ({ params })),
    exercise(chatEndpoints.history, () => ({ params, query: {} })),
    exercise(chatEndpoints.send, () => ({ params, body: newMessage() })),
    exercise(chatEndpoints.markRead, async () => ({ params, body: { seq: await unreadSeq() } })),
    exercise(chatEndpoints.unfriend, async () => ({
      params: { id: await makeFriends(owner, await world.join()) },
    })),
    exerciseEvent(chatClientEvents.send, () => ({ friendshipId, ...newMessage() })),
    exerciseEvent(chatClientEvents.markRead, async () => ({
      friendshipId,
      seq: await unreadSeq(),
    })),
  ];
};

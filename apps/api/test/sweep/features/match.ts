import { matchEndpoints } from '@pet-friends/contracts/match';
import { makeFriends, swipe } from '../../support/friends';
import { exercise, type FeatureSweep } from '../exercise';
import type { World } from '../world';

/** Makes the owner and the friend friends. Gives the friendship's id. */
export function befriend({ owner, friend }: World) {
  return makeFriends(owner, friend);
}

export const sweep: FeatureSweep = async (world) => {
  const { owner } = world;
  async function admirer() {
    const member = await world.join();
    await swipe(member, owner);
    return member;
  }
  async function blockedFriend() {
    const member = await world.join();
    await makeFriends(owner, member);
    await owner.call(matchEndpoints.block, { params: { id: member.id } });
    return member;
  }
  await world.once(befriend);
  await admirer();
  const blocked = await blockedFriend();

  const ofOwnDog = () => ({ query: { dogId: owner.dog.id } });
  return [
    exercise(matchEndpoints.deck, ofOwnDog),
    exercise(matchEndpoints.admirers, ofOwnDog),
    exercise(matchEndpoints.like, async () => ({
      body: { fromDogId: owner.dog.id, toDogId: (await admirer()).dog.id, kind: 'like' as const },
    })),
    exercise(matchEndpoints.blocks, () => ({ query: {} })),
    exercise(matchEndpoints.readBlock, () => ({ params: { id: blocked.id } })),
    exercise(matchEndpoints.block, async () => ({ params: { id: (await world.join()).id } })),
    exercise(matchEndpoints.unblock, async () => ({ params: { id: (await blockedFriend()).id } })),
  ];
};

import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { sampleDog } from '../../support/samples';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = ({ owner }) => {
  async function makeRoom() {
    const { dogs } = await owner.call(memberEndpoints.readOwn);
    for (const { id } of dogs.filter((dog) => dog.id !== owner.dog.id)) {
      await owner.call(dogEndpoints.remove, { params: { id } });
    }
  }
  return [
    exercise(dogEndpoints.create, async () => {
      await makeRoom();
      return { body: sampleDog({ photoKeys: [await owner.uploadPhoto()] }) };
    }),
    exercise(dogEndpoints.update, () => ({
      params: { id: owner.dog.id },
      body: { bio: 'Meet us @ the park' },
    })),
    exercise(dogEndpoints.remove, async () => {
      await makeRoom();
      const { id } = await owner.call(dogEndpoints.create, { body: sampleDog() });
      return { params: { id } };
    }),
  ];
};

import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { sampleStroll } from '../../support/walks';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = async ({ owner, server }) => {
  const newWalk = () => sampleStroll(server.clock.now - HOUR_MS, 10, [owner.dog.id]);
  const walk = newWalk();
  const goal = { body: { dailyMinutes: 45, dailyKm: 3 } };
  await owner.call(walkEndpoints.save, walk);
  await owner.call(walkEndpoints.setGoal, goal);
  const spareWalk = async () => ({
    params: { id: (await owner.call(walkEndpoints.save, newWalk())).id },
  });
  await owner.call(walkEndpoints.remove, await spareWalk());
  return [
    exercise(walkEndpoints.save, newWalk),
    exercise(walkEndpoints.list, () => ({ query: {} })),
    exercise(walkEndpoints.read, () => ({ params: walk.params })),
    exercise(walkEndpoints.remove, spareWalk),
    exercise(walkEndpoints.readGoal, () => ({})),
    exercise(walkEndpoints.setGoal, () => goal),
  ];
};

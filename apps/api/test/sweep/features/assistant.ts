import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ owner }) => {
  const question = { body: { text: 'Is there a café nearby?', ...HOME } };
  await owner.call(assistantEndpoints.ask, question);
  return [
    // A new member asks each time, so the daily limit is never met.
    exercise(assistantEndpoints.ask, () => question, { disposable: true }),
    exercise(assistantEndpoints.history, () => ({ query: HOME })),
  ];
};

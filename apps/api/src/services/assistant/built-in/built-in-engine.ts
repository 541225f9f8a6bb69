import type { AssistantEngine, Lookups } from '@/services/assistant/engine';
import { answerEveryday } from './everyday-answers';
import { readQuestion } from './read-question';
import { adviseVet } from './vet-advice';

/** No sample may stand beside health advice. */
function withoutSamples({ nearby, readProgress }: Lookups): Lookups {
  return {
    readProgress,
    nearby: nearby && {
      ...nearby,
      findPlaces: async (wish) => (await nearby.findPlaces(wish)).filter(({ sample }) => !sample),
    },
  };
}

/** Answers from fixed sentences and the app's own data, so it cannot make up a fact or a dose. */
export const builtInEngine: AssistantEngine = {
  async answer(question, lookups) {
    const { intent, concern } = readQuestion(question);
    if (concern === 'none') {
      const { text, venues = [] } = await answerEveryday(intent, lookups);
      return { text, venueIds: venues.map(({ id }) => id), isUrgent: false };
    }

    const prefersOpen = intent.kind === 'places' && intent.wish.openNow === true;
    const advice = await adviseVet(concern, lookups.nearby, prefersOpen);
    // A walk plan or a feeding tip could harm a dog that is ill.
    if (concern !== 'unsure') return advice;

    const { text, venues = [] } = await answerEveryday(intent, withoutSamples(lookups));
    return {
      text: `${text}\n\n${advice.text}`,
      venueIds: [...new Set([...venues.map(({ id }) => id), ...advice.venueIds])],
      isUrgent: false,
    };
  },
};

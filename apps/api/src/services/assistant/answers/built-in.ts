import type { Intent, OwnData } from '@/services/assistant/reading/intent';
import type { Verdict } from '@/services/assistant/reading/triage';
import { allowanceLeft } from '@/services/usage/allowance';
import { readVenues } from '@/services/venues/read-venues';
import { answerFromGuide, describeDogs } from './dogs';
import { answerWithVenues } from './venues';
import { ABILITIES, admitIgnorance, adviseVet } from './vets';
import type { Answer, Visit } from './visit';
import { planWalk, tellGoal, tellLastWalk, tellWalked } from './walks';

const FROM_OWN_DATA: Record<OwnData, (visit: Visit) => Answer | Promise<Answer>> = {
  age: (visit) => describeDogs(visit, 'age'),
  breed: (visit) => describeDogs(visit, 'breed'),
  traits: (visit) => describeDogs(visit, 'traits'),
  lastWalk: tellLastWalk,
  goal: tellGoal,
  walked: tellWalked,
  plan: planWalk,
};

function answerRequest(visit: Visit, intent: Intent): Answer | Promise<Answer> {
  switch (intent.kind) {
    case 'ownData':
      return FROM_OWN_DATA[intent.subject](visit);
    case 'guide':
      return answerFromGuide(visit, intent.entry);
    case 'venues':
      return answerWithVenues(visit, intent);
    case 'smallTalk':
      return { text: `I am an automatic assistant, and glad to help. ${ABILITIES}` };
  }
}

/** The vet comes first. What follows is free, so past the limit it is only ever the guide. */
async function answerIfWell(visit: Visit, intent: Intent): Promise<Answer> {
  const { context, caller } = visit;
  const isOffered =
    intent.kind === 'guide' ||
    (await allowanceLeft(context.db, caller, 'questions', context.now())) !== 0;
  if (!isOffered) return admitIgnorance(visit);

  const { text, venueIds = [], isFree } = await answerRequest(visit, intent);
  const venues = [...(await readVenues(context.db, venueIds)).values()];
  // A free answer to a search is one that found no location, or that names the vets already.
  if ((intent.kind === 'venues' && isFree) || venues.some(({ source }) => source === 'sample'))
    return admitIgnorance(visit);
  const withVet = await admitIgnorance(
    visit,
    `I may have misunderstood, but if your dog is well, this may help. ${text}`,
  );
  return { ...withVet, venueIds: [...new Set([...(withVet.venueIds ?? []), ...venueIds])] };
}

/** From fixed sentences and the app's own data, so it cannot make up a fact or a dose. */
export async function answerByRules(visit: Visit, verdict: Verdict): Promise<Answer> {
  if (verdict.level === 'everyday') return answerRequest(visit, verdict.intent);
  if (verdict.level !== 'unknown') return adviseVet(visit, verdict);
  return verdict.ifWell ? answerIfWell(visit, verdict.ifWell) : admitIgnorance(visit);
}

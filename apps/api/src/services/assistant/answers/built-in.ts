import type { OwnData } from '@/services/assistant/reading/intent';
import type { Verdict } from '@/services/assistant/reading/triage';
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

/** From fixed sentences and the app's own data, so it cannot make up a fact or a dose. */
export async function answerByRules(visit: Visit, verdict: Verdict): Promise<Answer> {
  if (verdict.level === 'unknown') {
    const advice = verdict.ifHabit && (await answerFromGuide(visit, verdict.ifHabit)).text;
    return admitIgnorance(visit, advice && `If your dog is well, this may help. ${advice}`);
  }
  if (verdict.level !== 'everyday') return adviseVet(visit, verdict);
  const { intent } = verdict;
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

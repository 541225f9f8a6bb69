import type { LatLon } from '@pet-friends/core/distance';
import type { Concern } from '@/services/assistant/reading/triage';
import type { Answer, Visit } from './visit';

const ADVICE: Record<Concern['level'], string> = {
  urgent:
    'This may be an emergency: consult a veterinarian now, and phone ahead. Give no medicine, and do not make your dog vomit, unless a vet tells you to.',
  health:
    'For anything about your dog’s health, consult a veterinarian, and do so now if your dog has eaten something harmful, is in pain or is getting worse. I cannot diagnose or advise on doses.',
  unknown:
    'If your dog is hurt, ill or has eaten something, consult a veterinarian now: phone first.',
};

export const ABILITIES =
  'I can find places, plan a walk, tell you about your walks and answer everyday questions about dogs, in English.';

/** The vets that lead the emergency list, which holds no sample, and a sentence about them. */
export async function pointToVets(
  visit: Visit,
  count = 3,
  from: LatLon | null = visit.from,
): Promise<Answer> {
  const { context } = visit;
  const vets = from ? await context.venueSearch.ask.emergencyVets(from, context.now(), count) : [];
  const [first] = vets;
  const venueIds = vets.map(({ id }) => id);
  if (!first) {
    const { emergencyPhone } = context.settings;
    const reason = from ? 'I know of no real vet near you' : 'I do not know where you are';
    const number = emergencyPhone ? `, or ${emergencyPhone}` : '';
    return { text: `${reason}, so phone a local emergency vet${number}.`, isFree: true };
  }
  const text =
    first.open.state === 'open' || first.callFirst
      ? `The nearest vet to call now is ${first.name}.`
      : `I know of no vet near you that is open now. Try ${first.name}, or phone a local emergency vet.`;
  return { text, venueIds, isFree: true };
}

/** The vet comes first, whatever else there is to say. */
export async function adviseVet(
  visit: Visit,
  { level, warnings }: Concern,
  then?: string,
): Promise<Answer> {
  const vets = await pointToVets(visit, level === 'unknown' ? 1 : 3);
  const advice = [ADVICE[level], ...warnings, vets.text].join(' ');
  return { ...vets, text: then ? `${advice}\n\n${then}` : advice, isUrgent: level === 'urgent' };
}

export function admitIgnorance(
  visit: Visit,
  admission = `I did not understand your question. ${ABILITIES}`,
): Promise<Answer> {
  return adviseVet(visit, { level: 'unknown', warnings: [] }, admission);
}

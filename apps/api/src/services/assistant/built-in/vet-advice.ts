import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { Answer, Surroundings } from '@/services/assistant/engine';
import type { Concern } from './read-question';

const VETS_SHOWN = 3;

const ADVICE = {
  urgent:
    'This may be an emergency: consult a veterinarian now, and phone ahead. Give no medicine, and do not make your dog vomit, unless a vet tells you to.',
  health:
    'For anything about your dog’s health, consult a veterinarian. I cannot diagnose or advise on doses, and medicine for people can poison a dog.',
  unsure: 'If this is about your dog’s health, or a change in behaviour, consult a veterinarian.',
};

function pointTo(vets: ListedVenue[] | undefined, isUrgent: boolean): string {
  if (vets?.length) return isUrgent ? 'Open vets are listed first.' : 'Nearby vets are below.';
  const reason = vets ? 'I know of no real vet near you.' : 'I do not know where you are.';
  return `${reason} ${isUrgent ? 'Please' : 'If it cannot wait,'} phone a local emergency vet.`;
}

export async function adviseVet(
  concern: Exclude<Concern, 'none'>,
  nearby: Surroundings | null,
  prefersOpen: boolean,
): Promise<Answer> {
  const isUrgent = concern === 'urgent';
  const vets = await nearby?.findRealVets();
  if (!isUrgent && !prefersOpen) vets?.sort((a, b) => a.distanceM - b.distanceM);
  return {
    text: `${ADVICE[concern]} ${pointTo(vets, isUrgent)}`,
    venueIds: vets?.slice(0, VETS_SHOWN).map(({ id }) => id) ?? [],
    isUrgent,
  };
}

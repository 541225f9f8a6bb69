import type { FactAccount } from '@pet-friends/contracts/venues';
import { DOG_FACTS, type FactValue } from '@pet-friends/core/votes';
import type { DogFact, VenueCategory } from '@pet-friends/core/venue-kinds';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { voiceWrite } from '@/lib/outbox/writes/venues';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { withOwnVoice } from '@/lib/venues/own-voice';

const SEATING_AND_FENCE: DogFact[] = ['outdoorSeating', 'fenced'];

/** Facts that nobody would ask about such a place. They show only once something is known. */
const BESIDE_THE_POINT: Partial<Record<VenueCategory, DogFact[]>> = {
  park: ['outdoorSeating'],
  vet: SEATING_AND_FENCE,
  groomer: SEATING_AND_FENCE,
  pet_shop: SEATING_AND_FENCE,
};

/** A card or a cached place knows a few values, and not who says so. */
function sketchFacts({ dogPolicy, dogFacts }: KnownVenue): FactAccount[] {
  const values: Partial<Record<DogFact, FactValue | false>> = {
    policy: dogPolicy !== 'unknown' && dogPolicy,
    ...dogFacts,
  };
  return DOG_FACTS.map((fact) => ({
    fact,
    value: values[fact] || null,
    recorded: null,
    tallies: [],
    own: null,
  })).filter(({ fact, value }) => fact === 'policy' || value);
}

/** The facts to show, with this member's unsent answers counted in. */
export function useDogFacts(venue: KnownVenue): FactAccount[] {
  const unsent = useQueuedWrites(voiceWrite).filter(({ input }) => input.id === venue.id);
  return (venue.facts ?? sketchFacts(venue))
    .map((account) => {
      const last = unsent.filter(({ input }) => input.fact === account.fact).at(-1);
      if (!last) return account;
      // A sketch has the unsent votes counted in already.
      return venue.facts
        ? withOwnVoice(account, last.input.value, last.queuedAt)
        : { ...account, own: last.input.value };
    })
    .filter(
      ({ fact, value, tallies }) =>
        value || tallies.length > 0 || !BESIDE_THE_POINT[venue.category]?.includes(fact),
    );
}

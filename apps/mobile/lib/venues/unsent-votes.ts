import { isPetFriendly, type DogFact, type DogPolicy } from '@pet-friends/core/venue-kinds';
import { standingValue, type FactValue } from '@pet-friends/core/votes';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import type { KnownVenue } from './known-venue';
import { withOwnVoice } from './own-voice';

export interface Vote {
  id: string;
  fact: DogFact;
  /** `null` takes the vote back. */
  value: FactValue | null;
}

/** Without the tallies, what a card shows is taken for the record, and the vote for the only one. */
function standingAfter(venue: KnownVenue, vote: QueuedWrite<Vote>): FactValue | undefined {
  const { fact, value } = vote.input;
  const account = venue.facts?.find((one) => one.fact === fact);
  if (account) return withOwnVoice(account, value, vote.queuedAt).value ?? undefined;
  const shown = fact === 'policy' ? venue.dogPolicy : venue.dogFacts[fact];
  const recorded = shown === 'unknown' ? undefined : shown;
  return standingValue(fact, recorded, value ? { value, voices: 1 } : undefined);
}

/** Whether the member has a vote on dogs at a venue, sent or not, as far as the device knows. */
export function hasVotedOnDogs(
  id: string,
  known: KnownVenue | undefined,
  votes: QueuedWrite<Vote>[],
): boolean {
  const unsent = votes.filter(({ input }) => input.id === id && input.fact === 'policy').at(-1);
  const sent = known?.facts?.find(({ fact }) => fact === 'policy')?.own;
  return Boolean(unsent ? unsent.input.value : sent);
}

/** A venue as it will be once the votes that wait in the outbox have arrived. */
export function withUnsentVotes<Venue extends KnownVenue>(
  venue: Venue,
  votes: QueuedWrite<Vote>[],
): Venue {
  // Each is weighed against the venue as it was, so the last vote on a fact holds.
  return votes.reduce((voted, vote) => {
    const { id, fact } = vote.input;
    if (id !== venue.id) return voted;
    const value = standingAfter(venue, vote);
    if (fact !== 'policy') return { ...voted, dogFacts: { ...voted.dogFacts, [fact]: value } };
    const dogPolicy = (value ?? 'unknown') as DogPolicy;
    const isMembersNo = dogPolicy === 'no' && (venue.dogPolicy !== 'no' || venue.membersSayNo);
    const membersSayNo = isMembersNo || undefined;
    return { ...voted, dogPolicy, petFriendly: isPetFriendly(dogPolicy), membersSayNo };
  }, venue);
}

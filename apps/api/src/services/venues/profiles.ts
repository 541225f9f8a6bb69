import type { FactAccount, VenueProfile } from '@pet-friends/contracts/venues';
import { DOG_FACTS } from '@pet-friends/core/votes';
import { toIso, toIsoOrNull } from '@pet-friends/core/time';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { Context } from '@/services/context';
import { toKeptVenue } from '@/services/venue-search/views';
import { originOfFact, standingFacts } from '@/services/venues/standing';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { tallyVotes, votesInForce } from './tallies';

function recordOf(venue: StoredVenue, fact: DogFact): FactAccount['recorded'] {
  const value = venue.facts[fact];
  if (value === undefined) return null;
  const { source, at } = originOfFact(venue, fact);
  return { value, source, at: toIsoOrNull(at) };
}

export async function toProfileWithoutVotes(
  { venueSearch }: Context,
  venue: StoredVenue,
  at: number,
): Promise<Omit<VenueProfile, 'facts'>> {
  return {
    ...(await toKeptVenue(venueSearch.ask, venue, at)),
    website: venue.website,
    status: venue.status,
    source: venue.source,
    fetchedAt: toIso(venue.fetchedAt),
    hoursByModerator: venue.correctedFields.includes('openingHours') || undefined,
  };
}

/** Reads what members say of some venues, and returns what turns each into its profile. */
export async function prepareProfiles(
  context: Context,
  viewerId: string,
  venueIds: string[],
  at: number,
): Promise<(venue: StoredVenue) => Promise<VenueProfile>> {
  const { db } = context;
  const tallies = await tallyVotes(votesInForce(db, venueIds));
  const ownVoices = await votesInForce(db, venueIds)
    .select(['venueId', 'fact', 'value'])
    .where('userId', '=', viewerId)
    .execute();

  function accountsOf(venue: StoredVenue): FactAccount[] {
    const standing = standingFacts(venue);
    const said = tallies.filter(({ venueId }) => venueId === venue.id);
    const own = ownVoices.filter(({ venueId }) => venueId === venue.id);
    return DOG_FACTS.map((fact) => ({
      fact,
      value: standing[fact] ?? null,
      recorded: recordOf(venue, fact),
      tallies: said
        .filter((tally) => tally.fact === fact)
        .map(({ value, voices, latestAt }) => ({ value, voices, latestAt: toIso(latestAt) })),
      own: own.find((voice) => voice.fact === fact)?.value ?? null,
    }));
  }

  return async (venue) => ({
    ...(await toProfileWithoutVotes(context, venue, at)),
    facts: accountsOf(venue),
  });
}

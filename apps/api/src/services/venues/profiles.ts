import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { FactAccount, VenueProfile } from '@pet-friends/contracts/venues';
import { DOG_FACTS } from '@pet-friends/core/votes';
import { toIso, toIsoOrNull } from '@pet-friends/core/time';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { Context } from '@/services/context';
import { toKeptVenues } from '@/services/venue-search/views';
import { originOfFact, standingFacts } from '@/services/venues/standing';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { tallyVotes, votesInForce } from './tallies';

function recordOf(venue: StoredVenue, fact: DogFact): FactAccount['recorded'] {
  const value = venue.facts[fact];
  if (value === undefined) return null;
  const { source, at } = originOfFact(venue, fact);
  return { value, source, at: toIsoOrNull(at) };
}

export type ProfileWithoutVotes = Omit<VenueProfile, 'facts'>;

export async function toProfilesWithoutVotes(
  { venueSearch }: Context,
  venues: StoredVenue[],
  at: number,
): Promise<ProfileWithoutVotes[]> {
  const kept = await toKeptVenues(venueSearch.ask, venues, at);
  return venues.map((venue, index) => ({
    ...(kept[index] as KeptVenue),
    website: venue.website,
    status: venue.status,
    source: venue.source,
    fetchedAt: toIso(venue.fetchedAt),
    hoursByModerator: venue.correctedFields.includes('openingHours') || undefined,
  }));
}

/** The venues, in their order, with what members say of them. */
export async function toProfiles(
  context: Context,
  viewerId: string,
  venues: StoredVenue[],
  at: number,
): Promise<VenueProfile[]> {
  const votes = votesInForce(
    context.db,
    venues.map(({ id }) => id),
  );
  const [profiles, tallies, ownVoices] = await Promise.all([
    toProfilesWithoutVotes(context, venues, at),
    tallyVotes(votes),
    votes.select(['venueId', 'fact', 'value']).where('userId', '=', viewerId).execute(),
  ]);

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

  return venues.map((venue, index) => ({
    ...(profiles[index] as ProfileWithoutVotes),
    facts: accountsOf(venue),
  }));
}

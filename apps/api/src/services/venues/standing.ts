import type { DogSeason } from '@pet-friends/core/dog-seasons';
import { applyVotes } from '@pet-friends/core/votes';
import type { DogFact, DogFacts } from '@pet-friends/core/venue-kinds';
import type { FactOrigin, StoredVenue } from './stored-venue';

/** The imported facts, with members' votes wherever they stand. */
export function standingFacts(venue: Pick<StoredVenue, 'facts' | 'community'>): DogFacts {
  return applyVotes(venue.facts, venue.community.facts);
}

/** Members' votes, and no import or moderator, say that dogs are banned. It stays listed. */
export function membersSayNo(venue: Pick<StoredVenue, 'facts' | 'community'>): boolean {
  return venue.facts.policy !== 'no' && standingFacts(venue).policy === 'no';
}

/** An imported season can lift an imported ban, but not a moderator's or the members'. */
export function standingSeasons(venue: StoredVenue): DogSeason[] | undefined {
  if (venue.dogSeasons.length === 0) return undefined;
  const isRuledOut =
    venue.facts.policy === 'no' && originOfFact(venue, 'policy').source === 'moderator';
  const isBanned = isRuledOut || membersSayNo(venue);
  return isBanned ? undefined : [...venue.dogSeasons];
}

/** The mean to one decimal, in which an imported rating counts as one member's. */
export function standingRating({ rating, community }: Pick<StoredVenue, 'rating' | 'community'>): {
  rating: number | null;
  ratingCount: number;
} {
  const ratingCount = community.ratingCount + (rating === null ? 0 : 1);
  if (ratingCount === 0) return { rating: null, ratingCount };
  const mean = (community.ratingSum + (rating ?? 0)) / ratingCount;
  return { rating: Math.round(mean * 10) / 10, ratingCount };
}

/** Where `venue.facts[fact]` comes from, and its date. */
export function originOfFact(venue: StoredVenue, fact: DogFact): FactOrigin {
  const at = venue.factsCheckedAt[fact] ?? venue.fetchedAt;
  return venue.factOrigins[fact] ?? { source: venue.source, at };
}

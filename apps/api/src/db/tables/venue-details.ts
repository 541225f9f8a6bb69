import type { FactValue } from '@pet-friends/core/member-word';
import type { DogFact } from '@pet-friends/core/venue-kinds';

interface MemberAtVenue {
  userId: string;
  venueId: string;
}

export interface VenueDetailTables {
  savedVenues: MemberAtVenue & { createdAt: number };
  /** What one member says about one fact of a venue. */
  venueVoices: MemberAtVenue & { fact: DogFact; value: FactValue; saidAt: number };
  /** A tip is known by the id of its rating. */
  venueRatings: MemberAtVenue & { id: string; stars: number; tip: string | null; ratedAt: number };
  venuePhotos: MemberAtVenue & { id: string; key: string; createdAt: number };
}

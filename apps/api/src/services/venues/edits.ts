import type { DogFact, DogFacts } from '@pet-friends/core/venue-kinds';
import type { Contributions, Place, StoredVenue } from './stored-venue';

export type CorrectableField =
  'name' | 'category' | 'lat' | 'lon' | 'address' | 'phone' | 'website' | 'openingHours';

/** Null makes a fact unknown. */
export type CorrectedFacts = { [Fact in DogFact]?: DogFacts[Fact] | null };

/** What is laid over the imported place, whichever import that came from. */
export interface VenueEdits {
  corrections?: Partial<Pick<Place, CorrectableField | 'timeZone' | 'country'>>;
  facts?: CorrectedFacts;
  factOrigins?: StoredVenue['factOrigins'];
  isClosed?: boolean;
  community?: Contributions;
}

const DOG_TRADES = new Set(['vet', 'groomer', 'pet_shop']);

export function applyEdits(venue: StoredVenue, edits: VenueEdits): StoredVenue {
  const corrected = { ...venue, ...edits.corrections };
  const facts = Object.entries({ ...venue.facts, ...edits.facts });
  return {
    ...corrected,
    isDogPark: venue.isDogPark && corrected.category === 'park',
    facts: Object.fromEntries(facts.filter(([, value]) => value !== null)),
    factOrigins: edits.factOrigins ?? venue.factOrigins,
    status: edits.isClosed ? 'closed' : venue.status,
    community: edits.community ?? venue.community,
  };
}

export function assumeWelcome(venue: StoredVenue): StoredVenue {
  if (venue.facts.policy || !(venue.isDogPark || DOG_TRADES.has(venue.category))) return venue;
  return {
    ...venue,
    facts: { ...venue.facts, policy: 'welcome' },
    factOrigins: { ...venue.factOrigins, policy: { source: 'assumed', at: null } },
  };
}

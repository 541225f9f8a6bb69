import { metresTo } from '@pet-friends/core/outline';
import { CATEGORY_OF_KIND, type DogFact, type DogFacts } from '@pet-friends/core/venue-kinds';
import type {
  Contributions,
  CorrectableField,
  ImportedVenue,
  Locale,
  StoredVenue,
} from './stored-venue';

/** Null makes a fact unknown. */
export type CorrectedFacts = { [Fact in DogFact]?: DogFacts[Fact] | null };

/** What is laid over the imported venue, whichever import that came from. */
export interface VenueEdits {
  corrections?: Partial<Pick<ImportedVenue, CorrectableField | keyof Locale>>;
  facts?: CorrectedFacts;
  factOrigins?: StoredVenue['factOrigins'];
  isClosed?: boolean;
  mergedInto?: string;
  community?: Contributions;
}

const LOCALE_FIELDS = new Set<string>(['timeZone', 'country', 'region'] satisfies (keyof Locale)[]);
const ASSUMED_WELCOME = new Set(['vet', 'groomer', 'pet_shop', 'dog_park']);

/** A pin moved further than this from its outline says that the outline is another venue's. */
const STRAY_OUTLINE_M = 200;

function applyCorrections(venue: StoredVenue, { corrections }: VenueEdits): StoredVenue {
  if (!corrections) return venue;
  const corrected = { ...venue, ...corrections };
  if (CATEGORY_OF_KIND[corrected.kind] !== corrected.category) corrected.kind = corrected.category;
  const hasMoved = corrected.lat !== venue.lat || corrected.lon !== venue.lon;
  if (hasMoved) corrected.near = null;
  if (corrected.category !== 'park' || (hasMoved && metresTo(venue, corrected) > STRAY_OUTLINE_M)) {
    corrected.outline = null;
    corrected.areaM2 = corrections.areaM2 ?? null;
  }
  const fields = Object.keys(corrections).filter((field) => !LOCALE_FIELDS.has(field));
  corrected.correctedFields = fields as CorrectableField[];
  return corrected;
}

export function applyEdits(venue: StoredVenue, edits: VenueEdits): StoredVenue {
  const facts = Object.entries({ ...venue.facts, ...edits.facts });
  const status = edits.isClosed ? 'closed' : venue.status;
  return {
    ...applyCorrections(venue, edits),
    facts: Object.fromEntries(facts.filter(([, value]) => value !== null)),
    factOrigins: edits.factOrigins ?? venue.factOrigins,
    status: edits.mergedInto ? 'retired' : status,
    mergedInto: edits.mergedInto ?? null,
    community: edits.community ?? venue.community,
  };
}

export function assumeWelcome(venue: StoredVenue): StoredVenue {
  if (venue.facts.policy || !ASSUMED_WELCOME.has(venue.kind)) return venue;
  return {
    ...venue,
    facts: { ...venue.facts, policy: 'welcome' },
    factOrigins: { ...venue.factOrigins, policy: { source: 'assumed', at: null } },
  };
}

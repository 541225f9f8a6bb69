import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact, VenueCategory, VenueKind } from '@pet-friends/core/venue-kinds';

interface MemberAtVenue {
  userId: string;
  venueId: string;
}

type Text = string | null;

/** A venue as imported. What is unknown is NULL. See services/venues/stored-venue.ts. */
export interface VenueColumns {
  name: string;
  category: VenueCategory;
  kind: VenueKind;
  lat: number;
  lon: number;
  areaM2: number | null;
  address: Text;
  near: Text;
  brand: Text;
  operator: Text;
  phone: Text;
  emergencyPhone: Text;
  website: Text;
  cuisine: Text;
  openingHours: Text;
  rating: number | null;
  emergency: 1 | null;
  timeZone: string;
  country: Text;
  region: Text;
  source: string;
  status: 'active' | 'retired';
  fetchedAt: number;
  // JSON.
  otherNames: Text;
  outline: Text;
  facts: Text;
  factsCheckedAt: Text;
  dogSeasons: Text;
}

interface VenueVersion extends VenueColumns {
  /** The number in the venue's id. */
  number: number;
  /** The import that wrote this version, or 0 for a moderator. */
  addedBy: number;
  /** JSON: what each file said of the venue. Only the importer reads it. */
  listings: string;
}

export interface VenueTables {
  /** One row. */
  venueState: {
    /** Rises with every change. The row's lock makes revisions commit in order. */
    revision: number;
    /** Versions written by later imports than this are not visible yet. */
    liveImport: number;
    lastImport: number;
    lastNumber: number;
    /** The last sign of life from the running import, or null when none runs. */
    importSeenAt: number | null;
    /** Venues up to this number need their zone, country and region worked out again. */
    staleLocales: number;
  };
  /** The imports that have gone live. */
  venueImports: { id: number; revision: number; changes: number };
  /** The last import of each source, whether or not it changed anything. */
  venueSources: { name: string; importedAt: number; venueCount: number };
  venueVersions: VenueVersion & { replacedBy: number | null };
  /** A view: the live version of each venue. */
  venues: VenueVersion;
  /** What members and moderators added, as JSON. Imports never write here. */
  venueEdits: { number: number; revision: number; edits: string };
  savedVenues: MemberAtVenue & { createdAt: number };
  /** What one member says about one fact of a venue. */
  venueVoices: MemberAtVenue & {
    fact: DogFact;
    value: FactValue;
    saidAt: number;
    /** When a moderator set it aside. */
    dismissedAt: number | null;
  };
  /** A tip is known by the id of its rating. */
  venueRatings: MemberAtVenue & { id: string; stars: number; tip: string | null; ratedAt: number };
  venuePhotos: MemberAtVenue & { id: string; key: string; createdAt: number };
}

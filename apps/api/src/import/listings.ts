import { isDeepStrictEqual } from 'node:util';
import type { VenueSource } from '@pet-friends/contracts/venue-fields';
import {
  BLANK_DETAILS,
  isBlank,
  type ImportedVenue,
  type VenueDetails,
} from '@/services/venues/stored-venue';

// A venue keeps what each origin last said of it, oldest change first. So two files can each
// supply some of its details, and importing either of them again changes nothing.

export interface Listing {
  /** An OpenStreetMap id such as `node/42`, `file:` and a file's name, `moderator` or `sample`. */
  origin: string;
  /** The file's own id for the row. */
  rowId?: string;
  /** The OpenStreetMap element that a file's row is about. */
  osmId?: string;
  /** OpenStreetMap now has it as closed or private. */
  isGone?: true;
  details: VenueDetails;
}

export function isOsmId(text: string): boolean {
  return /^(node|way|relation)\/[1-9]\d*$/.test(text);
}

export function osmIdOf({ origin, osmId }: Omit<Listing, 'details'>): string | undefined {
  return isOsmId(origin) ? origin : osmId;
}

const OPTIONAL_FIELDS = Object.keys(BLANK_DETAILS) as (keyof typeof BLANK_DETAILS)[];

export function detailsOf(venue: VenueDetails): VenueDetails {
  const { name, category, kind, lat, lon } = venue;
  const details = { name, category, kind, lat, lon, ...BLANK_DETAILS };
  for (const field of OPTIONAL_FIELDS) details[field as 'address'] = venue[field] as string;
  return details;
}

/** A venue's only listing says just what the venue does, so it is stored without its details. */
export function encodeListings(listings: Listing[]): string {
  if (listings.length > 1) return JSON.stringify(listings);
  return JSON.stringify(listings.map(({ details, ...rest }) => rest));
}

export function decodeListings(json: unknown, venue: ImportedVenue): Listing[] {
  return (json as (Omit<Listing, 'details'> & Partial<Listing>)[]).map((listing) =>
    Object.assign(listing, {
      details: listing.details ? { ...BLANK_DETAILS, ...listing.details } : detailsOf(venue),
    }),
  );
}

/** The newer details, with their gaps filled from the older. */
export function overlay(older: VenueDetails, newer: VenueDetails): VenueDetails {
  const details = { ...newer };
  for (const field of OPTIONAL_FIELDS) {
    if (isBlank(newer[field])) details[field as 'address'] = older[field] as string;
  }
  // "park" says less than "dog_park".
  if (newer.kind === older.category) details.kind = older.kind;
  const olderDates = Object.entries(older.factsCheckedAt).filter(
    ([fact]) => !(fact in newer.facts),
  );
  details.facts = { ...older.facts, ...newer.facts };
  details.factsCheckedAt = { ...Object.fromEntries(olderDates), ...newer.factsCheckedAt };
  if (details.category !== 'vet') details.emergency = false;
  if (details.category !== 'park') details.outline = details.areaM2 = null;
  if (details.address) details.near = null;
  return details;
}

function sourceOf(listings: Listing[]): VenueSource {
  // OpenStreetMap's licence asks for credit wherever any of its data shows.
  if (listings.some(osmIdOf)) return 'osm';
  return listings.some(({ origin }) => origin.startsWith('file:')) ? 'file' : 'moderator';
}

/** The venue that its listings add up to. */
export function combine(
  listings: Listing[],
): VenueDetails & Pick<ImportedVenue, 'source' | 'status'> {
  const present = listings.filter(({ isGone }) => !isGone);
  // A node that was redrawn as a building is gone, but the place is not.
  const isGone = listings.at(-1)?.isGone && !present.some(({ origin }) => isOsmId(origin));
  const telling = isGone ? listings : present;
  return {
    ...telling.map(({ details }) => details).reduce(overlay),
    source: sourceOf(listings),
    status: isGone ? 'retired' : 'active',
  };
}

/** A venue's listings after an import, or undefined if it tells nothing new. */
export function updateListings(known: Listing[], incoming: Listing[]): Listing[] | undefined {
  const news = incoming.filter((listing) => !known.some((old) => isDeepStrictEqual(old, listing)));
  if (news.length === 0) return undefined;
  const kept = known.filter((old) => !news.some(({ origin }) => origin === old.origin));
  const updated = [...kept, ...news];
  const isSame =
    known.length > 0 &&
    kept.length === known.length &&
    isDeepStrictEqual(combine(known), combine(updated));
  return isSame ? undefined : updated;
}

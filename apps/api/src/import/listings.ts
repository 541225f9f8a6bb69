import type { VenueSource } from '@pet-friends/contracts/venue-fields';
import {
  BLANK_DETAILS,
  isBlank,
  type ImportedVenue,
  type VenueDetails,
} from '@/services/venues/stored-venue';

// A venue keeps what each origin last said of it, oldest change first. So two files can each
// supply some of its details, and importing either of them again changes nothing.

export const FILE_ORIGIN = 'file:';
/** For what is listed of a venue that a moderator merged into this one. */
export const TWIN_ORIGIN = 'twin:';

export interface Listing {
  /** An OpenStreetMap id, `file:` and a list, `twin:` and a number, `moderator` or `sample`. */
  origin: string;
  /** The lists that carry it, and none once all have dropped it. Absent where that is unknown. */
  lists?: string[];
  /** The file's own id for the row. */
  rowId?: string;
  /** The OpenStreetMap element that a file's row is about. */
  osmId?: string;
  /** OpenStreetMap now has it as closed or private. */
  isGone?: true;
  details: VenueDetails;
}
export type Identity = Omit<Listing, 'details'>;

export function isOsmId(text: string): boolean {
  return /^(node|way|relation)\/[1-9]\d*$/.test(text);
}

export function osmIdOf({ origin, osmId }: Identity): string | undefined {
  return isOsmId(origin) ? origin : osmId;
}

/** The list that a file's own row belongs to. */
export function listOfRow({ origin }: Identity): string | undefined {
  return origin.startsWith(FILE_ORIGIN) ? origin.slice(FILE_ORIGIN.length) : undefined;
}

const OPTIONAL_FIELDS = Object.keys(BLANK_DETAILS) as (keyof typeof BLANK_DETAILS)[];

function detailsOf(venue: VenueDetails): VenueDetails {
  const { name, category, kind, lat, lon } = venue;
  const details = { name, category, kind, lat, lon, ...BLANK_DETAILS };
  for (const field of OPTIONAL_FIELDS) details[field as 'address'] = venue[field] as string;
  return details;
}

/** Leaves out what goes without saying: the details of an only listing. */
export function encodeListings(listings: Listing[]): string {
  return JSON.stringify(
    listings.map(({ details, ...rest }) => ({
      ...rest,
      details: listings.length > 1 ? details : undefined,
    })),
  );
}

export function decodeListings(json: unknown, venue: ImportedVenue): Listing[] {
  return (json as (Identity & Partial<Listing>)[]).map((listing) => {
    const details = listing.details ? { ...BLANK_DETAILS, ...listing.details } : detailsOf(venue);
    return Object.assign(listing, { details });
  });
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
  return details;
}

function sourceOf(listings: Listing[]): VenueSource {
  // OpenStreetMap's licence asks for credit wherever any of its data shows.
  if (listings.some(osmIdOf)) return 'osm';
  return listings.every(({ origin }) => origin === 'moderator') ? 'moderator' : 'file';
}

/** The venue that its listings add up to. */
export function combine(
  listings: Listing[],
): VenueDetails & Pick<ImportedVenue, 'source' | 'status'> {
  const carried = listings.filter(({ lists, isGone }) => isGone || lists?.length !== 0);
  const present = carried.filter(({ isGone }) => !isGone);
  // A node that was redrawn as a building is gone, but the venue is not.
  const isClosed = carried.at(-1)?.isGone && !present.some(({ origin }) => isOsmId(origin));
  const isRetired = isClosed || present.length === 0;
  const isOwn = ({ origin }: Listing): boolean => !origin.startsWith(TWIN_ORIGIN);
  // A twin only fills gaps, even where it is all that keeps the venue listed.
  const telling = (isRetired || !present.some(isOwn) ? listings : present).toSorted(
    (a, b) => Number(isOwn(a)) - Number(isOwn(b)),
  );
  return {
    ...telling.map(({ details }) => details).reduce(overlay),
    source: sourceOf(listings),
    status: isRetired ? 'retired' : 'active',
  };
}

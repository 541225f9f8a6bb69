import { isDeepStrictEqual } from 'node:util';
import type { Place, PlaceDetails, VenueSource } from '@/services/venues/stored-venue';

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
  details: PlaceDetails;
}

export function isOsmId(text: string): boolean {
  return /^(node|way|relation)\/[1-9]\d*$/.test(text);
}

export function osmIdOf({ origin, osmId }: Omit<Listing, 'details'>): string | undefined {
  return isOsmId(origin) ? origin : osmId;
}

function detailsOf(place: Place): PlaceDetails {
  return {
    name: place.name,
    otherNames: place.otherNames,
    category: place.category,
    isDogPark: place.isDogPark,
    lat: place.lat,
    lon: place.lon,
    address: place.address,
    phone: place.phone,
    website: place.website,
    cuisine: place.cuisine,
    openingHours: place.openingHours,
    facts: place.facts,
    factsCheckedAt: place.factsCheckedAt,
    rating: place.rating,
    emergency: place.emergency,
  };
}

/** A venue's only listing says just what the venue does, so it is stored without its details. */
export function encodeListings(listings: Listing[]): string {
  if (listings.length > 1) return JSON.stringify(listings);
  return JSON.stringify(listings.map(({ details, ...rest }) => rest));
}

export function decodeListings(json: string, place: Place): Listing[] {
  const stored = JSON.parse(json) as (Omit<Listing, 'details'> & Partial<Listing>)[];
  return stored.map((listing) =>
    Object.assign(listing, { details: listing.details ?? detailsOf(place) }),
  );
}

/** The newer details, with their gaps filled from the older. */
export function overlay(older: PlaceDetails, newer: PlaceDetails): PlaceDetails {
  const olderDates = Object.entries(older.factsCheckedAt).filter(
    ([fact]) => !(fact in newer.facts),
  );
  return {
    ...newer,
    otherNames: newer.otherNames.length > 0 ? newer.otherNames : older.otherNames,
    isDogPark: newer.isDogPark || (older.isDogPark && newer.category === 'park'),
    address: newer.address || older.address,
    phone: newer.phone ?? older.phone,
    website: newer.website ?? older.website,
    cuisine: newer.cuisine ?? older.cuisine,
    openingHours: newer.openingHours ?? older.openingHours,
    facts: { ...older.facts, ...newer.facts },
    factsCheckedAt: { ...Object.fromEntries(olderDates), ...newer.factsCheckedAt },
    rating: newer.rating ?? older.rating,
    emergency: newer.emergency || (older.emergency && newer.category === 'vet'),
  };
}

function sourceOf(listings: Listing[]): VenueSource {
  // OpenStreetMap's licence asks for credit wherever any of its data shows.
  if (listings.some(osmIdOf)) return 'osm';
  return listings.some(({ origin }) => origin.startsWith('file:')) ? 'file' : 'moderator';
}

/** The venue that its listings add up to. */
export function combine(listings: Listing[]): PlaceDetails & Pick<Place, 'source' | 'status'> {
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

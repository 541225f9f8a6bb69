import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { VenueArea } from '@pet-friends/contracts/venue-search';
import { DAY_MS } from '@pet-friends/core/time';
import { entryStorage } from '@/lib/storage/entry-storage';
import { createMemberStore } from '@/lib/storage/kept-store';
import { lastingPartOf, type KnownVenue } from '@/lib/venues/known-venue';
import { mergeVenueStores } from '@/lib/venues/migrations';

// Together these stay well within a browser's 5 MB and Android's 6 MB, which the outbox shares.
const AREAS_KEPT = 3;
const OPENED_VENUES_KEPT = 150;
/** A home that is not visited for this long counts as left. */
const HOME_LASTS_MS = 60 * DAY_MS;

/** Releases before 0.3.0 stored an area's venues unpacked. */
type AreaContent = VenueArea | (Pick<VenueArea, 'centre' | 'reachM'> & { venues: KeptVenue[] });

export type KeptArea = AreaContent & {
  fetchedAt: number;
  /** On how many days the member has been in it. The area with most is their home. */
  daysThere: number;
};

export interface VenueRecord {
  venue: KnownVenue;
  seenAt: number;
}

export interface VenueStore {
  /** By grid cell. */
  areas: Record<string, KeptArea>;
  /** By id: those on a list, and those that the member opened or voted on. */
  venues: Record<string, VenueRecord>;
  /** Ids of the saved venues, last saved first, and of the vets around the member. */
  lists: { saved: string[]; vets: string[] };
}

const EMPTY: VenueStore = { areas: {}, venues: {}, lists: { saved: [], vets: [] } };

/** Every venue that the device holds. Unlike the query cache, it drops nothing that is listed. */
export const useVenueStore = createMemberStore(
  'venues',
  EMPTY,
  [mergeVenueStores],
  entryStorage(EMPTY, ['venue-areas', 'emergency-vets', 'saved-places']),
);

/** Looking elsewhere never pushes out home, nor `ownCell`, where the member is. */
export function keepArea(cell: string, area: VenueArea, ownCell: string | undefined): void {
  const fetchedAt = Date.now();
  useVenueStore.setState(({ areas: { [cell]: former, ...others } }) => {
    const daysThere = (former?.daysThere ?? 0) + Number(cell === ownCell);
    const newestFirst = Object.entries({
      ...others,
      [cell]: { ...area, fetchedAt, daysThere },
    }).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
    const [home] =
      newestFirst
        .filter(([, one]) => one.daysThere > 0 && fetchedAt - one.fetchedAt < HOME_LASTS_MS)
        .sort(([, a], [, b]) => a.daysThere - b.daysThere)
        .at(-1) ?? [];
    const rank = (one: string): number => Number([cell, ownCell, home].includes(one));
    const kept = newestFirst.sort(([a], [b]) => rank(b) - rank(a)).slice(0, AREAS_KEPT);
    return { areas: Object.fromEntries(kept) };
  });
}

export function dropArea(cell: string): void {
  useVenueStore.setState(({ areas: { [cell]: _dropped, ...areas } }) => ({ areas }));
}

function recordOf(seen: KnownVenue, former?: VenueRecord): VenueRecord {
  const venue = lastingPartOf(seen);
  // A list tells less than a page, but does tell that the venue is there.
  const fromPage = !venue.facts && former && { ...former.venue, status: undefined };
  return { venue: { ...fromPage, ...venue }, seenAt: Date.now() };
}

/** Notes what the server has just said of some venues, and any change to the lists. */
export function keepVenues(seen: KnownVenue[], changes?: Partial<VenueStore['lists']>): void {
  useVenueStore.setState((store) => {
    const lists = { ...store.lists, ...changes };
    const listed = new Set([...lists.saved, ...lists.vets]);
    const venues = { ...store.venues };
    for (const venue of seen) venues[venue.id] = recordOf(venue, venues[venue.id]);
    const opened = Object.values(venues)
      .filter(({ venue }) => !listed.has(venue.id))
      .sort((a, b) => b.seenAt - a.seenAt);
    const dropped = new Set(opened.slice(OPENED_VENUES_KEPT));
    const kept = Object.entries(venues).filter(([, record]) => !dropped.has(record));
    return { lists, venues: Object.fromEntries(kept) };
  });
}

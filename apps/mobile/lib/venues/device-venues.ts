import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { inSeason } from '@pet-friends/core/in-season';
import type { KindWords } from '@pet-friends/core/kind-words';
import { unpackArea } from '@pet-friends/core/venue-area';
import { MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { shallow } from 'zustand/shallow';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import type { KeptArea, VenueRecord, VenueStore } from '@/stores/venue-store';
import { isGone, type KnownVenue } from './known-venue';
import { withUnsentVotes, type Vote } from './unsent-votes';

// The one offline rule: of each venue, what the server said last holds.

/** What the device can search in place of the server. */
export interface DeviceVenues {
  venues: KeptVenue[];
  kindWords?: KindWords;
  /** When the newest single venue came. */
  seenAt: number;
}

export function venuesOf(area: KeptArea): KeptVenue[] {
  return 'venues' in area ? area.venues : unpackArea(area);
}

function isNear(one: LatLon, other: LatLon): boolean {
  return metresBetween(one, other) < MAX_RADIUS_M;
}

export function nearestArea(areas: VenueStore['areas'], position: LatLon): KeptArea | undefined {
  const away = ({ centre }: KeptArea): number => metresBetween(centre, position);
  return Object.values(areas)
    .filter(({ centre }) => isNear(centre, position))
    .sort((a, b) => away(a) - away(b))[0];
}

/** One that was saved from a card, offline, has too little to be searched for. */
function isSearchable(venue: KnownVenue): venue is KnownVenue & KeptVenue {
  return venue.hours !== undefined;
}

/**
 * Lays areas and single venues over each other, oldest first. A venue that has closed down goes,
 * and so does one that a later area would have listed.
 */
function layer(areas: KeptArea[], records: VenueRecord[]): KeptVenue[] {
  const timeOf = (one: KeptArea | VenueRecord): number =>
    'seenAt' in one ? one.seenAt : one.fetchedAt;
  const byId = new Map<string, KeptVenue>();
  for (const news of [...areas, ...records].sort((a, b) => timeOf(a) - timeOf(b))) {
    if ('seenAt' in news) {
      if (isGone(news.venue)) byId.delete(news.venue.id);
      else if (isSearchable(news.venue)) byId.set(news.venue.id, news.venue);
      continue;
    }
    for (const venue of byId.values()) {
      if (metresBetween(news.centre, venue) < news.reachM[venue.category]) byId.delete(venue.id);
    }
    for (const venue of venuesOf(news)) byId.set(venue.id, venue);
  }
  return [...byId.values()];
}

let last: { sources: unknown[]; found: DeviceVenues } | undefined;

/**
 * What a search from a position can reach; `undefined` where that is nothing. The result stays the
 * same object while its sources do, so its words are indexed once.
 */
export function searchableAround(
  store: Pick<VenueStore, 'areas' | 'venues'>,
  votes: QueuedWrite<Vote>[],
  position: LatLon,
): DeviceVenues | undefined {
  const areas = Object.values(store.areas).filter(({ centre }) => isNear(centre, position));
  const records = Object.values(store.venues).filter(({ venue }) => isNear(venue, position));
  const vets = records.filter(({ venue }) => venue.category === 'vet');
  if (areas.length === 0 && vets.length === 0) return undefined;
  const sources = [...areas, ...records, ...votes];
  if (last && shallow(last.sources, sources)) return last.found;
  const area = nearestArea(store.areas, position);
  const found = {
    venues: layer(areas, records).map((venue) => withUnsentVotes(venue, votes)),
    kindWords: area && 'kindWords' in area ? area.kindWords : undefined,
    seenAt: Math.max(...records.map(({ seenAt }) => seenAt), 0),
  };
  last = { sources, found };
  return found;
}

/** A list that the server gave at `listedAt` for the instant `at`, with what the device has learnt since. */
export function withNews<Venue extends KnownVenue>(
  listed: Venue[],
  listedAt: number,
  records: VenueStore['venues'],
  votes: QueuedWrite<Vote>[],
  at: number,
): Venue[] {
  return listed.flatMap((venue) => {
    const record = records[venue.id];
    if (!record || record.seenAt <= listedAt) return withUnsentVotes(venue, votes);
    if (isGone(record.venue)) return [];
    const known = inSeason(withUnsentVotes(record.venue, votes), at);
    const { dogPolicy, petFriendly, dogFacts, membersSayNo } = known;
    return { ...venue, dogPolicy, petFriendly, dogFacts, membersSayNo };
  });
}

/** All that is known of one venue, also where it has closed down. */
export function findOnDevice(
  { areas, venues }: Pick<VenueStore, 'areas' | 'venues'>,
  id: string,
): KnownVenue | undefined {
  const record = venues[id];
  const hasFullRecord = record && isSearchable(record.venue);
  for (const area of Object.values(areas).sort((a, b) => b.fetchedAt - a.fetchedAt)) {
    if (hasFullRecord && record.seenAt >= area.fetchedAt) break;
    const listed = venuesOf(area).find((venue) => venue.id === id);
    if (listed) return { ...record?.venue, status: undefined, ...listed };
  }
  return record?.venue;
}

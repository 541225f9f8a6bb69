import type { AssistantMessage, StoredAssistantMessage } from '@pet-friends/contracts/assistant';
import type { LatLon } from '@pet-friends/core/distance';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';
import { toListedVenue } from '@/services/venue-search/views';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readMatchArea } from '@/services/match/whereabouts';
import { readVenues } from '@/services/venues/read-venues';
import type { KeptSearch } from './answers/visit';

export type MessageRow = Tables['assistantMessages'];

/** Where the call says that the member is, or else the rough position that their profile keeps. */
export async function locateMember(
  { db }: Context,
  caller: Caller,
  { lat, lon }: Partial<LatLon>,
): Promise<LatLon | null> {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  return (await readMatchArea(db, caller.id)).centre ?? null;
}

export function toStoredMessage(row: MessageRow): StoredAssistantMessage {
  return {
    id: row.id,
    role: row.role,
    text: row.text,
    venueIds: JSON.parse(row.venueIds) as string[],
    isUrgent: row.isUrgent === 1,
    createdAt: toIso(row.createdAt),
  };
}

export function searchOf({ search }: MessageRow): KeptSearch | undefined {
  return search ? (JSON.parse(search) as KeptSearch) : undefined;
}

/** Reads the venues of all these messages at once, seen from where and when each was searched for. */
export async function prepareCards(
  context: Context,
  rows: MessageRow[],
  from: LatLon | null,
): Promise<(row: MessageRow) => AssistantMessage> {
  const ids = [...new Set(rows.flatMap((row) => toStoredMessage(row).venueIds))];
  const stored = await readVenues(context.db, ids);
  return (row) => {
    const message = toStoredMessage(row);
    const { near = from, at = 0 } = searchOf(row) ?? {};
    const now = context.now();
    const venues = message.venueIds.flatMap((id) => {
      const venue = stored.get(id);
      if (!near || venue?.status !== 'active') return [];
      const phone = venue.category === 'vet' ? (venue.emergencyPhone ?? venue.phone) : null;
      return { ...toListedVenue(venue, near, Math.max(at, now)), phone };
    });
    return { ...message, venues, at: at > now ? toIso(at) : undefined };
  };
}

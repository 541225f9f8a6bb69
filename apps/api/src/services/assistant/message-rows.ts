import type { AssistantMessage, StoredAssistantMessage } from '@pet-friends/contracts/assistant';
import type { LatLon } from '@pet-friends/core/distance';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';
import { toListedVenue } from '@/services/venue-search/views';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readMatchArea } from '@/services/match/whereabouts';
import { readVenues } from '@/services/venues/read-venues';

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

export function toStoredMessage(row: Omit<MessageRow, 'ordinal'>): StoredAssistantMessage {
  return {
    id: row.id,
    role: row.role,
    text: row.text,
    venueIds: JSON.parse(row.venueIds) as string[],
    isUrgent: row.isUrgent === 1,
    createdAt: toIso(row.createdAt),
  };
}

/** Reads the venues of all these messages at once, as they are now, and seen from `from`. */
export async function prepareCards(
  context: Context,
  messages: { venueIds: string[] }[],
  from: LatLon | null,
): Promise<(message: StoredAssistantMessage) => AssistantMessage> {
  if (!from) return (message) => ({ ...message, venues: [] });
  const ids = [...new Set(messages.flatMap(({ venueIds }) => venueIds))];
  const stored = await readVenues(context.db, ids);
  return (message) => ({
    ...message,
    venues: message.venueIds.flatMap((id) => {
      const venue = stored.get(id);
      return venue?.status === 'active' ? toListedVenue(venue, from, context.now()) : [];
    }),
  });
}

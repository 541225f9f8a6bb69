import type { AssistantMessage, StoredAssistantMessage } from '@pet-friends/contracts/assistant';
import type { LatLon } from '@pet-friends/core/distance';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';
import { toListedVenue } from '@/search/venue-views';
import type { Context } from '@/services/context';
import { readVenues } from '@/services/venues/read-venues';

export type MessageRow = Tables['assistantMessages'];

export function positionIn({ lat, lon }: Partial<LatLon>): LatLon | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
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

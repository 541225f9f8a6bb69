import type { Message } from '@pet-friends/contracts/chat';
import { toIso, toIsoOrNull } from '@pet-friends/core/time';
import type { Selectable } from 'kysely';
import type { Tables } from '@/db/schema';

export type MessageRow = Selectable<Tables['messages']>;

export function toMessage(row: MessageRow): Message {
  const { id, friendshipId, seq, senderId } = row;
  const removed = row.removed === 1;
  return {
    id,
    friendshipId,
    seq,
    senderId,
    body: removed ? '' : row.body,
    removed,
    sentAt: toIso(row.sentAt),
    readAt: toIsoOrNull(row.readAt),
  };
}

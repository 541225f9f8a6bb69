import type { NewMessage } from '@pet-friends/contracts/chat';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { messageWrite } from '@/lib/outbox/writes/chat';

export type UnsentMessage = QueuedWrite<NewMessage>;

/** A chat's queued and refused messages, oldest first. */
export function useUnsentMessages(friendshipId: string): UnsentMessage[] {
  return useQueuedWrites(messageWrite).filter(({ input }) => input.friendshipId === friendshipId);
}

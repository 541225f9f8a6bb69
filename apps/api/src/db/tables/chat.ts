import type { Generated } from 'kysely';
import type { Flag } from '@/db/dialect';

export interface ChatTables {
  friendships: {
    id: string;
    /** The first of the two is the one who liked first. */
    firstUserId: string;
    secondUserId: string;
    firstDogId: string | null;
    secondDogId: string | null;
    status: Generated<'active' | 'ended'>;
    lastSeq: Generated<number>;
    createdAt: number;
  };
  /** One member's side of an active friendship. Ending it deletes both sides. */
  chats: {
    userId: string;
    friendId: string;
    friendshipId: string;
    /** `null` until the member has seen the friendship. */
    readSeq: number | null;
    unread: Generated<number>;
    activeAt: number;
  };
  messages: {
    id: string;
    friendshipId: string;
    seq: number;
    senderId: string;
    body: string;
    removed: Generated<Flag>;
    sentAt: number;
    readAt: number | null;
  };
}

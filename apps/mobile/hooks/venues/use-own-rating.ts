import type { RatingFields } from '@pet-friends/contracts/venues';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { discardWrite, queueWrite } from '@/lib/outbox/queue';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { ratingWrite } from '@/lib/outbox/writes/venues';
import type { KnownVenue } from '@/lib/venues/known-venue';

export interface OwnRating {
  /** The member's last word, sent or not. */
  rating: RatingFields | null;
  /** The write that the server refused, with the cause. */
  refused: QueuedWrite | undefined;
  /** `null` takes the rating back. */
  save: (rating: RatingFields | null) => Promise<void>;
}

export function useOwnRating({ id, ownRating }: KnownVenue): OwnRating {
  const unsent = useQueuedWrites(ratingWrite).filter(({ input }) => input.id === id);
  const last = unsent.at(-1);
  return {
    rating: last ? last.input.rating : (ownRating ?? null),
    refused: last?.isRefused ? last : undefined,
    async save(rating) {
      await queueWrite(ratingWrite, { id, rating });
      for (const write of unsent) if (write.isRefused) await discardWrite(write.id);
    },
  };
}

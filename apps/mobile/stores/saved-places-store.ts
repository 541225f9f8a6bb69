import { createMemberStore } from '@/lib/storage/kept-store';
import type { KnownVenue } from '@/lib/venues/known-venue';

/** Last saved first. Kept apart from the query cache, which may drop what it holds. */
export const useSavedStore = createMemberStore<{ venues: KnownVenue[] }>('saved-places', {
  venues: [],
});

import type { Migration } from '@/lib/storage/versions';
import { upgradeAssistantCards } from '@/lib/venues/migrations';

/** Each takes the stored queries, `{ queryKey, queryHash, state: { data } }[]`, to the next version. */
export const CACHE_MIGRATIONS: Migration[] = [upgradeAssistantCards];

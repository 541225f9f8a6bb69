import { TILE_CACHE } from '@pet-friends/core/limits';
import { clear, createStore } from 'idb-keyval';

/** Workbox lists what it has cached here, by address. */
const TILE_LEDGER = 'workbox-expiration';

/**
 * The tiles that were seen tell where the member has been. Picked files last only as long as the
 * page, and the browser manages its own cache of photos.
 */
export async function dropCachedMedia(): Promise<void> {
  if (!isSecureContext) return;
  await caches.delete(TILE_CACHE);
  const isThere = (await indexedDB.databases()).some(({ name }) => name === TILE_LEDGER);
  // The worker holds it open, so it can be emptied but not deleted.
  if (isThere) await clear(createStore(TILE_LEDGER, 'cache-entries'));
}

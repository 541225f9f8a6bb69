import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/lib/storage/device-storage';
import { latestVersion, upgrade } from '@/lib/storage/versions';
import { CACHE_MIGRATIONS } from './cache-migrations';

// Android reads no stored value over 2 MB, and a character takes up to three bytes.
const CHARACTERS_KEPT = 600_000;
const PAGES_KEPT = 2;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, PAGES_KEPT),
    pageParams: data.pageParams.slice(0, PAGES_KEPT),
  };
}

/** Marked stale, so that it shows at once and is then fetched again. */
function asStored({ state, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...state,
      data: firstPages(state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The member's own profile, without which the app cannot open, and then the newest that fit. */
function serialize(client: PersistedClient): string {
  const rank = ({ queryKey, state }: StoredQuery): number =>
    queryKey[0] === 'me' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let room = CHARACTERS_KEPT;
  const queries = client.clientState.queries
    .map(asStored)
    .sort((a, b) => rank(b) - rank(a))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  const version = latestVersion(CACHE_MIGRATIONS);
  return JSON.stringify({ ...client, version, clientState: { queries, mutations: [] } });
}

async function deserialize(text: string): Promise<PersistedClient> {
  const { version = 1, ...client } = JSON.parse(text) as PersistedClient & { version?: number };
  const queries = await upgrade(client.clientState.queries, version, CACHE_MIGRATIONS);
  return { ...client, clientState: { queries: queries as StoredQuery[], mutations: [] } };
}

export const offlineCacheOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: deviceStorage,
    key: 'query-cache',
    throttleTime: 200,
    serialize,
    deserialize,
    retry: removeOldestQuery,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keepOffline === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

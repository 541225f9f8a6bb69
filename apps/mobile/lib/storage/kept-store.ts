import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';
import { deviceStorage } from './device-storage';
import { DEVICE_KEY_PREFIX, onForgetMember } from './forget-member';
import { latestVersion, upgrade, type Migration } from './versions';

const loads: Promise<unknown>[] = [];

export type KeptStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once what the device holds has been read. */
  loaded: Promise<unknown>;
};

function createKeptStore<State extends object>(
  name: string,
  initial: State,
  migrations: Migration[],
  storage = createJSONStorage<State>(() => deviceStorage),
): KeptStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: latestVersion(migrations),
      migrate: async (stored, version) => (await upgrade(stored, version, migrations)) as State,
      storage,
      skipHydration: true,
    }),
  );
  const loaded = Promise.resolve(store.persist.rehydrate());
  loads.push(loaded);
  return Object.assign(store, { loaded });
}

/** State that is kept on the device under `name`, and cleared when the member leaves. */
export function createMemberStore<State extends object>(
  name: string,
  initial: State,
  migrations: Migration[] = [],
  storage?: PersistStorage<State>,
): KeptStore<State> {
  const store = createKeptStore(name, initial, migrations, storage);
  onForgetMember(() => store.setState(initial, true));
  return store;
}

/** State that belongs to the device, and so outlasts a sign-out. */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State,
  migrations: Migration[] = [],
): KeptStore<State> {
  return createKeptStore(DEVICE_KEY_PREFIX + name, initial, migrations);
}

/** Covers the stores that exist by now. A lazy screen's own store has its `loaded`. */
export function keptStoresLoaded(): Promise<unknown> {
  return Promise.all(loads);
}

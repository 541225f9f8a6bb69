import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './device-storage';
import { onForgetMember } from './forget-member';

const loads: Promise<unknown>[] = [];

export type MemberStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once what the device holds has been read. */
  loaded: Promise<unknown>;
};

/** State that is kept on the device under `name`, and cleared when the member leaves. */
export function createMemberStore<State extends object>(
  name: string,
  initial: State,
): MemberStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
    }),
  );
  const loaded = Promise.resolve(store.persist.rehydrate());
  loads.push(loaded);
  onForgetMember(() => store.setState(initial, true));
  return Object.assign(store, { loaded });
}

/** Covers the stores that exist by now. A lazy screen's own store has its `loaded`. */
export function memberStoresLoaded(): Promise<unknown> {
  return Promise.all(loads);
}

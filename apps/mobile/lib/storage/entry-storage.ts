import type { PersistStorage } from 'zustand/middleware';
import { deviceStorage } from './device-storage';

/** State in two levels: tables of entries. */
type Tables = Record<string, Record<string, unknown>>;

function entriesOf(name: string, state: object): Map<string, unknown> {
  return new Map(
    Object.entries(state as Tables).flatMap(([table, entries]) =>
      Object.entries(entries).map(([id, entry]) => [`${name}:${table}:${id}`, entry] as const),
    ),
  );
}

async function readAll(keys: string[]): Promise<[string, unknown][]> {
  const stored = await deviceStorage.multiGet(keys);
  return stored.flatMap(([key, json]) => (json ? [[key, JSON.parse(json)]] : []));
}

/**
 * Stores each entry under a key of its own: Android reads no value over 2 MB, and a change writes
 * only what changed. Version 1 is what lies under `formerKeys`, which go once it has been replaced.
 */
export function entryStorage<State extends object>(
  initial: State,
  formerKeys: string[],
): PersistStorage<State> {
  let written = new Map<string, unknown>();
  return {
    async getItem(name) {
      const version = await deviceStorage.getItem(name);
      if (!version)
        return { version: 1, state: Object.fromEntries(await readAll(formerKeys)) as State };
      const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(`${name}:`));
      const state = JSON.parse(JSON.stringify(initial)) as Tables;
      for (const [key, entry] of await readAll(keys)) {
        const [, table = '', ...id] = key.split(':');
        (state[table] ??= {})[id.join(':')] = entry;
      }
      written = entriesOf(name, state);
      return { version: Number(version), state: state as State };
    },
    async setItem(name, { state, version }) {
      const before = written;
      const entries = (written = entriesOf(name, state));
      const gone = [...before.keys()].filter((key) => !entries.has(key));
      const changed = [...entries].filter(([key, entry]) => entry !== before.get(key));
      // On a full device, an entry that does not fit lasts only while the app is open.
      await Promise.allSettled([
        deviceStorage.multiRemove(gone),
        ...changed.map(([key, entry]) => deviceStorage.setItem(key, JSON.stringify(entry))),
        deviceStorage.setItem(name, String(version)),
        deviceStorage.multiRemove(formerKeys),
      ]);
    },
    removeItem: (name) => deviceStorage.multiRemove([name, ...written.keys()]),
  };
}

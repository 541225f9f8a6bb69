import { create } from 'zustand';
import { newId } from '@/lib/new-id';
import { deviceStorage } from '@/lib/storage/device-storage';
import { onForgetMember } from '@/lib/storage/forget-member';
import { latestVersion, upgrade, type Migration } from '@/lib/storage/versions';
import { upgradeQueuedSaving } from '@/lib/venues/migrations';
import type { QueuedWrite, WriteKind } from './write-kind';

// Each write has a key of its own, so that storing one can never damage another.
const KEY_PREFIX = 'outbox:';
/** Each takes one stored write, of any kind, to the next version. */
const MIGRATIONS: Migration[] = [upgradeQueuedSaving];

/** Oldest first. It shows only what the device has stored. */
export const useOutbox = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

let lastChange: Promise<unknown> = Promise.resolve();

function change(apply: (writes: QueuedWrite[]) => Promise<QueuedWrite[]>): Promise<void> {
  const done = lastChange.then(async () =>
    useOutbox.setState({ writes: await apply(useOutbox.getState().writes) }),
  );
  lastChange = done.catch(() => undefined);
  return done;
}

async function store(write: QueuedWrite): Promise<QueuedWrite> {
  const version = latestVersion(MIGRATIONS);
  await deviceStorage.setItem(KEY_PREFIX + write.id, JSON.stringify({ ...write, version }));
  return write;
}

function restore(json: string): Promise<QueuedWrite> {
  const { version = 1, ...write } = JSON.parse(json) as QueuedWrite & { version?: number };
  return upgrade(write, version, MIGRATIONS) as Promise<QueuedWrite>;
}

export function loadOutbox(): Promise<void> {
  return change(async () => {
    const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const stored = await deviceStorage.multiGet(keys);
    const writes = await Promise.all(stored.flatMap(([, json]) => (json ? restore(json) : [])));
    return writes.sort((a, b) => a.queuedAt - b.queuedAt);
  });
}

/** Resolves once the write is safe on the device. It is sent after those before it. */
export function queueWrite<Input>(
  { name, lane = 'main' }: WriteKind<Input>,
  input: Input,
): Promise<void> {
  return change(async (writes) => {
    const queuedAt = Math.max(Date.now(), (writes.at(-1)?.queuedAt ?? 0) + 1);
    return [...writes, await store({ id: newId(), kind: name, lane, queuedAt, input })];
  });
}

export function amendWrite(id: string, changes: Partial<QueuedWrite>): Promise<void> {
  return change((writes) =>
    Promise.all(writes.map((write) => (write.id === id ? store({ ...write, ...changes }) : write))),
  );
}

export function discardWrite(id: string): Promise<void> {
  return change(async (writes) => {
    await deviceStorage.removeItem(KEY_PREFIX + id);
    return writes.filter((write) => write.id !== id);
  });
}

onForgetMember(() => change(async () => []));

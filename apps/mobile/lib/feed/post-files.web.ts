import { clear, createStore, delMany, get, set } from 'idb-keyval';
import { newId } from '@/lib/new-id';

// A picked file's address ends with the page, so a queued post keeps the content.
const store = createStore('queued-posts', 'files');
const addresses = new Map<string, string>();

export async function keepFile(uri: string): Promise<string> {
  const name = newId();
  await set(name, await (await fetch(uri)).blob(), store);
  return name;
}

export async function findKeptFile(name: string): Promise<string | null> {
  const content = await get<Blob>(name, store);
  if (content && !addresses.has(name)) addresses.set(name, URL.createObjectURL(content));
  return addresses.get(name) ?? null;
}

export async function dropKeptFiles(names: string[]): Promise<void> {
  for (const name of names) {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  }
  await delMany(names, store);
}

export async function dropAllKeptFiles(): Promise<void> {
  await dropKeptFiles([...addresses.keys()]);
  await clear(store);
}

import type { Page } from '@playwright/test';

/** All that the app keeps in a browser: AsyncStorage's values, and the files of queued posts. */
export interface DeviceStore {
  values: Record<string, string>;
  files: { database: string; store: string; key: string; dataUrl: string }[];
}

export function readDevice(page: Page): Promise<DeviceStore> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        const entries = () => database.transaction(store).objectStore(store);
        for (const key of await result(entries().getAllKeys())) {
          const blob: Blob = await result(entries().get(key));
          const bytes = String.fromCharCode(...new Uint8Array(await blob.arrayBuffer()));
          const dataUrl = `data:${blob.type};base64,${btoa(bytes)}`;
          files.push({ database: database.name, store, key: String(key), dataUrl });
        }
      }
    }
    return { values: Object.fromEntries(Object.entries(localStorage).sort()), files };
  });
}

export async function writeDevice(page: Page, device: DeviceStore) {
  // A page of the app's origin on which the app does not run.
  await page.goto('/health');
  await page.evaluate(async ({ values, files }) => {
    for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
    for (const { database, store, key, dataUrl } of files) {
      const [, type, base64] = /^data:(.*);base64,(.*)$/.exec(dataUrl)!;
      const blob = new Blob([Uint8Array.from(atob(base64!), (byte) => byte.charCodeAt(0))], {
        type,
      });
      const opening = indexedDB.open(database);
      opening.onupgradeneeded = () => opening.result.createObjectStore(store);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction(store, 'readwrite');
      writing.objectStore(store).put(blob, key);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    }
  }, device);
}

function replaceAll(device: DeviceStore, pairs: string[][]): DeviceStore {
  const json = JSON.stringify(device);
  return JSON.parse(pairs.reduce((text, [from, to]) => text.replaceAll(from!, to!), json));
}

/** A server makes its own ids and tokens, so a frozen store holds `<name>` for each. */
export function withNames(device: DeviceStore, ids: Record<string, string>) {
  return replaceAll(
    device,
    Object.entries(ids).map(([name, id]) => [id, `<${name}>`]),
  );
}

export function withIds(device: DeviceStore, ids: Record<string, string>) {
  return replaceAll(
    device,
    Object.entries(ids).map(([name, id]) => [`<${name}>`, id]),
  );
}

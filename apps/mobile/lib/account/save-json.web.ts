import { MINUTE_MS } from '@pet-friends/core/time';

export async function saveJson(name: string, json: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only once the member has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return true;
}

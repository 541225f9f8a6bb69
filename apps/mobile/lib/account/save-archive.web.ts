import { MINUTE_MS } from '@pet-friends/core/time';

export async function saveArchive(
  name: string,
  download: () => Promise<Response>,
): Promise<boolean> {
  const href = URL.createObjectURL(await (await download()).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only once the member has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return true;
}

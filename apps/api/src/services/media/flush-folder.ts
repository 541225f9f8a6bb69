import { open } from 'node:fs/promises';

/** Makes the names in a folder outlast a power cut. Windows has no way to ask for that. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

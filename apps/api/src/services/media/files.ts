import { open, rm, stat } from 'node:fs/promises';
import { mediaPath, SMALLER_SIZES } from './paths';

/** Where a file and its smaller copies are, if it has them. */
export function pathsOf(dataDir: string, key: string): string[] {
  return [undefined, ...SMALLER_SIZES].map((size) => mediaPath(dataDir, key, size));
}

/** The bytes in those of these files that exist. */
export async function measureFiles(paths: string[]): Promise<number> {
  const files = await Promise.all(paths.map((path) => stat(path).catch(() => undefined)));
  return files.reduce((bytes, file) => bytes + (file?.size ?? 0), 0);
}

export async function removeFiles(dataDir: string, key: string): Promise<void> {
  await Promise.all(pathsOf(dataDir, key).map((path) => rm(path, { force: true })));
}

/** Makes the names in a folder outlast a power cut. Windows has no way to ask for that. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

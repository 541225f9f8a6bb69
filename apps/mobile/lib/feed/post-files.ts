import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '@/lib/new-id';

// The picker's files lie in a cache that the system may empty, so a queued post keeps copies.
const folder = (): Directory => new Directory(Paths.document, 'queued-posts');

/** Returns the copy's name. Its address can change when the app is updated. */
export async function keepFile(uri: string): Promise<string> {
  const source = new File(uri);
  const name = newId() + source.extension;
  folder().create({ idempotent: true });
  await source.copy(new File(folder(), name));
  return name;
}

export async function findKeptFile(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function dropKeptFiles(names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  }
}

export async function dropAllKeptFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where expo-image-picker and expo-image-manipulator leave their copies, on both platforms. */
const COPY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

async function dropFolder(name: string): Promise<void> {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Removes the photos that were shown, and the copies of the photos and videos that were picked. */
export async function dropCachedMedia(): Promise<void> {
  await Promise.allSettled([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    ...COPY_FOLDERS.map(dropFolder),
  ]);
}

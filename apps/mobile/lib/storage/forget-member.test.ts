import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { forgetMember } from './forget-member';

test('cached photos and the copies of picked media leave with the member', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const files = ['ImagePicker', 'ImageManipulator', 'Fonts'].map((name) => {
    const folder = new Directory(Paths.cache, name);
    folder.create();
    const file = new File(folder, 'copy');
    file.create();
    return file;
  });

  await forgetMember();
  expect(clearDiskCache).toHaveBeenCalled();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
});

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';
export type ChosenImage = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'mimeType'>;

export async function chooseImages(source: PhotoSource, limit: number): Promise<ChosenImage[]> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

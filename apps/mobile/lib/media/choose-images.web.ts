import type { ChosenImage, PhotoSource } from './choose-images';

/** The browser's own chooser, since Expo's drops the whole choice for one file that is no image. */
export function chooseImages(source: PhotoSource, limit: number): Promise<ChosenImage[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1, hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports a choice only from an input that is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])];
      resolve(
        files.map((file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          mimeType: file.type,
        })),
      );
      input.remove();
    };
    input.click();
  });
}

import type { Page } from '@playwright/test';
import { samplePhoto } from '../../api/test/support/samples';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(width = 800, height = 600): Promise<PickedFile> {
  return { name: 'dog.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto(width, height) };
}

export function button(scope: Pick<Page, 'getByRole'>, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export async function pickFiles(page: Page, files: PickedFile[]) {
  const isVideo = files[0]!.mimeType.startsWith('video');
  const chooser = page.waitForEvent('filechooser');
  await button(page, isVideo ? 'Choose a video' : 'Choose photos').click();
  await (await chooser).setFiles(files);
}

/** Goes from the Feed through New post, as far as pressing Share. */
export async function sharePost(page: Page, files: PickedFile[], caption: string) {
  await button(page, 'New post').click();
  await pickFiles(page, files);
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await button(page, 'Share').click();
}

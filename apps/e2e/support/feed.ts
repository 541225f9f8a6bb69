import type { Page } from '@playwright/test';
import { samplePhoto } from '../../api/test/support/samples';
import { button, test as base } from './fixtures';
import type { Member } from './members';

type Poster = Member & { open: (path: string) => Promise<Page> };

interface Fixtures {
  join: (username: string, options?: { moderator?: boolean }) => Promise<Poster>;
}

export const test = base.extend<Fixtures>({
  join: ({ server, register, open }, use) =>
    use(async (username, { moderator = false } = {}) => {
      const member = await register({ username, profile: { lat: 52.52, lon: 13.4 } });
      if (moderator) await server.cli('grant-moderator', username);
      return { ...member, open: (path) => open(member, path) };
    }),
});

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(width = 800, height = 600): Promise<PickedFile> {
  return { name: 'dog.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto(width, height) };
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

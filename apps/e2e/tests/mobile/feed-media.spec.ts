import { feedEndpoints } from '@pet-friends/contracts/feed';
import sharp from 'sharp';
import { publish } from '../../../api/test/support/posts';
import { photoWithOddScanHeader } from '../../../api/test/support/samples';
import { photoFile, pickFiles, sharePost, test } from '../../support/feed';
import { button, expect } from '../../support/fixtures';

test('bad files are named while the good ones stay, a clear PNG lies on white, and a tall photo opens whole', async ({
  join,
  request,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const page = await ada.open('feed');
  const create = { width: 64, height: 64, channels: 4, background: '#00000000' } as const;
  await button(page, 'New post').click();
  await pickFiles(page, [
    await photoFile(900, 1600),
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no photo') },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('no photo') },
    { name: 'clear.png', mimeType: 'image/png', buffer: await sharp({ create }).png().toBuffer() },
  ]);
  await expect(page.getByRole('alert')).toContainText('broken.jpg, notes.txt');
  await button(page, 'Share').click();

  const reader = await ben.open('feed');
  await expect(reader.getByRole('article')).toContainText('1/2');
  await button(reader, 'Open photo 1').click();
  const whole = reader.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 2' });
  await expect(whole).toHaveJSProperty('naturalHeight', 1600);
  await expect(whole).toHaveCSS('object-fit', 'contain');
  await expect(whole).toBeInViewport({ ratio: 1 });

  const { posts } = await ben.call(feedEndpoints.list, { query: {} });
  const served = await (await request.get(`/media/${posts[0]!.mediaKeys[1]}`)).body();
  expect((await sharp(served).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a JPEG with an odd scan header reaches another member', async ({ join }) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const file = {
    name: 'phone.jpg',
    mimeType: 'image/jpeg',
    buffer: await photoWithOddScanHeader(),
  };
  await sharePost(await ada.open('feed'), [file], 'From my phone');
  const reader = await ben.open('feed');
  await button(reader, 'Open photo 1').click();
  const whole = reader.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  await expect(whole).not.toHaveJSProperty('naturalHeight', 0);
});

test('a clip whose picture the browser cannot decode says why', async ({ join }) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const page = await ben.open('feed');
  // No HEVC encoder is at hand, so a VP9 clip only claims to be one. Its sound stays playable.
  await page.route('**/media/*.mp4', async (route) => {
    const response = await route.fetch();
    const relabelled = (await response.body()).toString('latin1').replaceAll('vp09', 'hvc1');
    await route.fulfill({ response, body: Buffer.from(relabelled, 'latin1') });
  });
  await publish(ada, { mediaType: 'video' });
  await expect(page.getByRole('article')).toContainText('such as HEVC');
});

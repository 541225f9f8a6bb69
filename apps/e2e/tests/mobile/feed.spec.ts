import { feedEndpoints } from '@pet-friends/contracts/feed';
import { publish } from '../../../api/test/support/posts';
import { sampleVideo } from '../../../api/test/support/videos';
import { photoFile, pickFiles, sharePost, test } from '../../support/feed';
import { button, expect } from '../../support/fixtures';

test('acceptance check 7: a photo post tops another open feed within 10 s', async ({ join }) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const [poster, reader] = [await ada.open('feed'), await ben.open('feed')];
  await expect(reader.getByText('No posts yet')).toBeVisible();

  await sharePost(poster, [await photoFile(3000, 4000)], 'First snow');
  const top = reader.getByRole('article').first();
  await expect(top).toContainText('First snow', { timeout: 10_000 });
  await expect(top).toContainText('Rex');
  await expect(top.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalHeight',
    1080,
  );
  await expect(poster.getByRole('article')).toContainText('First snow');

  await sharePost(poster, [await photoFile(), await photoFile()], 'Second snow');
  await expect(top).toContainText('Second snow', { timeout: 10_000 });
  await button(top, 'Next photo').click();
  await expect(top).toContainText('2/2');
});

test('a video post plays upright for another member, and a long video is refused', async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const [poster, reader] = [await ada.open('feed'), await ben.open('feed')];
  const file = { name: 'clip.mp4', mimeType: 'video/mp4' };

  await button(poster, 'New post').click();
  await pickFiles(poster, [{ ...file, buffer: await sampleVideo({ seconds: 62 }) }]);
  await expect(poster.getByRole('alert')).toContainText('over 60 seconds');
  await pickFiles(poster, [{ ...file, buffer: await sampleVideo({ rotation: 90 }) }]);
  await button(poster, 'Share').click();

  const video = reader.getByRole('article').locator('video');
  await expect(video).toHaveJSProperty('videoHeight', 64, { timeout: 30_000 });
  await expect
    .poll(() => video.evaluate((player: { currentTime: number }) => player.currentTime))
    .toBeGreaterThan(0);
});

test('likes and comments made offline show at once, and arrive later', async ({ join }) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const params = await publish(ada, { caption: 'At the lake' });
  const page = await ben.open('feed');
  await button(page, '0 comments').click();
  await expect(page.getByText('No comments yet')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Like, 0 likes').click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('What a swimmer');
  await button(page, 'Send comment').click();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await expect(page.getByText('You · sending')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Waiting for connection');

  await page.context().setOffline(false);
  await expect(button(page, '1 comment')).toBeVisible();
  expect(await ada.call(feedEndpoints.read, { params })).toMatchObject({
    likeCount: 1,
    latestComment: { body: 'What a swimmer' },
  });

  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await expect(button(page, '0 comments')).toBeVisible();
});

test('the feed is readable after a restart with no server', async ({ join }) => {
  const ada = await join('ada');
  await publish(ada, { caption: 'At the lake' });
  const page = await ada.open('feed');
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain('At the lake');

  await page.route(/\/(posts|me)(\?|$)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('article')).toContainText('At the lake');
});

test('a member finds their post on Profile, and deletes it', async ({ join }) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  await publish(ada, { caption: 'At the lake' });
  const [page, reader] = [await ada.open('profile'), await ben.open('feed')];
  await expect(reader.getByRole('article')).toBeVisible();
  await expect(button(page, 'Moderation queue')).toBeHidden();

  await button(page, 'At the lake').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Your posts' })).toBeVisible();
  await expect(button(page, 'At the lake')).toBeHidden();
  await expect(reader.getByText('No posts yet')).toBeVisible();
});

test('a caption and a comment ask before publishing an e-mail address', async ({ join }) => {
  const page = await (await join('ada')).open('feed');
  await sharePost(page, [await photoFile(600, 800)], 'Puppies! Write to ada@example.org');
  await button(page, 'Keep editing').click();
  await button(page, 'Share').click();
  await button(page, 'Publish anyway').click();

  await button(page, '0 comments').click();
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Or ada (at) example (dot) org');
  await button(page, 'Send comment').click();
  await button(page, 'Keep editing').click();
  await expect(field).toHaveValue('Or ada (at) example (dot) org');
  await button(page, 'Send comment').click();
  await button(page, 'Publish anyway').click();
  await expect(button(page, 'Delete comment')).toBeInViewport({ ratio: 1 });
});

import type { Route } from '@playwright/test';
import { captionsSeenBy, publish } from '../../../api/test/support/posts';
import { sampleVideo } from '../../../api/test/support/videos';
import { photoFile, sharePost, test } from '../../support/feed';
import { button, expect } from '../../support/fixtures';
import { loseNextReply } from '../../support/link';

const UPLOAD = { name: 'Uploading post' };

test('a failed upload outlasts a restart, and is published once on Retry', async ({ join }) => {
  const ada = await join('ada');
  const page = await ada.open('feed');
  // With the backoff's timer stopped, nothing but Retry can send the post.
  await page.addInitScript(`{
    const later = setTimeout;
    setTimeout = (run, ms, ...rest) => (ms >= 500 ? 0 : later(run, ms, ...rest));
  }`);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.route('**/media', (route) => route.abort());
  await sharePost(page, [await photoFile(), await photoFile()], 'Worth the wait');

  const upload = page.getByRole('group', UPLOAD);
  await expect(upload).toContainText('cannot reach the server');
  const failedAgain = page.waitForEvent('requestfailed', (call) => call.url().endsWith('/media'));
  await page.reload();
  await failedAgain;
  await expect(upload).toContainText('Worth the wait');
  await expect(button(upload, 'Retry')).toBeVisible();
  await page.unroute('**/media');
  expect(await captionsSeenBy(ada)).toEqual([]);

  await button(upload, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('1/2');
  await expect(upload).toBeHidden();
  expect(await captionsSeenBy(ada)).toEqual(['Worth the wait']);
});

test('a refused upload keeps its post with the cause, until it is discarded', async ({ join }) => {
  const page = await (await join('ada')).open('feed');
  const buffer = (await sampleVideo()).subarray(0, -20);
  await sharePost(page, [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer }], 'Cut short');

  const upload = page.getByRole('group', UPLOAD);
  await expect(upload).toContainText('damaged or incomplete', { timeout: 30_000 });
  await expect(upload).toContainText('Cut short');
  await button(upload, 'Discard').click();
  await button(page, 'Discard').last().click();
  await expect(upload).toBeHidden();
});

test('an upload shows its progress, and holds up no other write', async ({ join }) => {
  const ada = await join('ada');
  await publish(ada);
  const page = await ada.open('feed');
  let uploads = 0;
  await page.route('**/media', (route) => (++uploads === 1 ? route.continue() : undefined));
  await sharePost(page, [await photoFile(), await photoFile()], 'Slow');
  await expect(page.getByRole('group', UPLOAD)).toContainText('Uploading, 50%');

  await button(page, 'Back').click();
  const liked = page.waitForResponse('**/like');
  await button(page, 'Like, 0 likes').click();
  expect((await liked).status()).toBe(200);
  await expect(page.getByRole('group', UPLOAD)).toContainText('Uploading, 50%');
});

test('a post that is discarded after it has arrived is withdrawn, behind the dialog or with its reply lost', async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const page = await ada.open('feed');
  const upload = page.getByRole('group', UPLOAD);
  async function confirmAndExpectGone() {
    await button(page.getByRole('dialog'), 'Discard').click();
    await expect.poll(() => captionsSeenBy(ben)).toEqual([]);
    await expect(page.getByText('Your post has been withdrawn.')).toBeVisible();
    await expect(page.getByText('No posts yet')).toBeVisible();
  }

  const held = new Promise<Route>((resolve) => void page.route('**/media', resolve, { times: 1 }));
  await sharePost(page, [await photoFile()], 'Behind the dialog');
  await button(upload, 'Discard').last().click();
  await (await held).continue();
  await expect(page.getByRole('article')).toContainText('Behind the dialog');
  await confirmAndExpectGone();

  await page.route(/:\d+\/posts$/, (route) => route.abort());
  await loseNextReply(page, /:\d+\/posts$/);
  await sharePost(page, [await photoFile()], 'Unanswered');
  await expect.poll(() => captionsSeenBy(ben)).toEqual(['Unanswered']);
  await expect(page).toHaveURL(/feed$/);
  await button(upload, 'Discard').click();
  await confirmAndExpectGone();
});

test('an upload that hangs times out, and Retry publishes it', async ({ join }) => {
  const ada = await join('ada');
  const page = await ada.open('feed');
  await page.clock.install();
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();
  const hanging = new Promise((resolve) => void page.route('**/media', resolve, { times: 1 }));
  await sharePost(page, [await photoFile()], 'Stuck');
  await hanging;
  await page.clock.fastForward('01:01');

  const upload = page.getByRole('group', UPLOAD);
  await expect(upload).toContainText('taking too long');
  await expect(page).toHaveURL(/feed$/);
  await button(upload, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('Stuck');
});

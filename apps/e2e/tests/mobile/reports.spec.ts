import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { noticeEndpoints } from '@pet-friends/contracts/notices';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import type { Page } from '@playwright/test';
import { publish } from '../../../api/test/support/posts';
import { test } from '../../support/feed';
import { button, expect } from '../../support/fixtures';
import { doubleTap } from '../../support/taps';

async function expectPhotoToShow(page: Page) {
  const photo = page.getByRole('article').locator('img[src*="/media/"]').first();
  await expect(photo).toHaveAttribute('src', /pass=/);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
}

test('three reports hide a post, and the queue leads to a suspension', async ({ join }) => {
  test.slow();
  const [ada, ben, mia] = [
    await join('ada'),
    await join('ben'),
    await join('mia', { moderator: true }),
  ];
  const like = (from: typeof ada, to: typeof ada) =>
    from.call(matchEndpoints.like, {
      body: { fromDogId: from.dog.id, toDogId: to.dog.id, kind: 'like' },
    });
  await like(ada, ben);
  const { friendship } = await like(ben, ada);
  const params = await publish(ben, { caption: 'At the lake' });
  const spam = await publish(ada, { caption: 'Buy pills' });
  const moderator = await mia.open('feed');
  const spamInFeed = moderator.getByRole('article').filter({ hasText: 'Buy pills' });

  for (const reporter of [ben, await join('cem'), await join('dan')]) {
    await expect(spamInFeed).toBeVisible();
    const page = await reporter.open(`posts/${spam.id}`);
    await button(page, 'Report post').click();
    await page.getByRole('radio', { name: 'Spam or scam' }).click();
    await button(page, 'Send report').click();
    await expect(page.getByText('A moderator will look at it')).toBeVisible();
    await page.close();
  }
  await expect(spamInFeed).toBeHidden();

  const author = await ada.open(`posts/${spam.id}`);
  await expectPhotoToShow(author);
  await button(author, 'Back').click();
  await expect(author.getByRole('dialog')).toContainText('Your post was reported, and is hidden');
  await button(author, 'OK').click();

  await button(moderator, 'Profile').click();
  await button(moderator, 'Moderation queue, 3 open').click();
  await expectPhotoToShow(moderator);
  await expect(moderator.getByRole('article')).toContainText(
    /Hidden.*Buy pills(.*Spam or scam){3}/,
  );
  await button(moderator, 'Suspend').click();
  await button(moderator, 'Suspend and remove the content').click();
  await expect(moderator.getByText('No open reports')).toBeVisible();
  await expect(author.getByRole('dialog')).toContainText('A moderator removed your post');
  await button(author, 'OK').click();
  await expect
    .poll(async () => (await ada.call(noticeEndpoints.list, { query: {} })).notices)
    .toEqual([]);

  const refusals = [
    await ada.send(feedEndpoints.create, { body: spam }),
    await ada.send(feedEndpoints.like, { params }),
    await ada.send(chatEndpoints.send, {
      params: friendship!,
      body: { id: randomUUID(), body: 'Hello' },
    }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403]);
  const suspended = await ada.open(`posts/${params.id}`);
  const field = suspended.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Let me back in');
  await button(suspended, 'Send comment').click();
  await expect(suspended.getByText('Your account is suspended')).toBeVisible();
  await expect(field).toHaveValue('Let me back in');

  await button(moderator, 'Back').click();
  await button(moderator, 'Suspended members').click();
  await button(moderator, 'Lift the suspension of ada').click();
  await expect(moderator.getByText('Nobody is suspended')).toBeVisible();
  await button(suspended, 'Send comment').click();
  await expect(button(suspended, '1 comment')).toBeVisible();
});

test('a double tap dismisses one report; the reporter is told, and it can be undone', async ({
  join,
}) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  const posts = [
    await publish(mia, { caption: 'First' }),
    await publish(mia, { caption: 'Second' }),
  ];
  for (const { id } of posts) {
    const body = { targetType: 'post', targetId: id, reason: 'Spam' } as const;
    await ben.call(reportEndpoints.create, { body });
  }
  const page = await mia.open('moderation');
  await doubleTap(page, button(page, 'Dismiss').first());
  await expect(page.getByRole('article')).toHaveText([/Second/]);

  const reporter = await ben.open(`posts/${posts[0]!.id}`);
  await button(reporter, 'Report post').click();
  await reporter.getByRole('radio', { name: 'Spam or scam' }).click();
  await button(reporter, 'Send report').click();
  await expect(reporter.getByText('a moderator has already decided')).toBeVisible();

  await page.goto('/app/moderation/decided');
  await expect(page.getByRole('article')).toHaveText([/First.*Dismissed.*mia/]);
  await button(page, 'Undo').click();
  await expect(page.getByText('The report is back in the queue')).toBeVisible();
  await page.goto('/app/moderation');
  await expect(page.getByRole('article')).toHaveText([/First/, /Second/]);
  await button(page, 'Open the post').first().click();
  await expect(page).toHaveURL(new RegExp(`posts/${posts[0]!.id}`));
});

import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { publish } from '../../../api/test/support/posts';
import { test } from '../../support/feed';
import { button, expect } from '../../support/fixtures';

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

  await button(moderator, 'Profile').click();
  await button(moderator, 'Moderation queue').click();
  await expect(moderator.getByRole('article')).toContainText(
    /Hidden.*Buy pills(.*Spam or scam){3}/,
  );
  await button(moderator, 'Suspend').click();
  await button(moderator, 'Suspend and remove the content').click();
  await expect(moderator.getByText('No open reports')).toBeVisible();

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

test('only a moderator opens the queue, and adds a suggested place from it', async ({ join }) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  const position = { lat: 47.07, lon: 15.44 };
  await ben.call(reportEndpoints.suggestPlace, {
    body: { name: 'dr wolf', category: 'vet', ...position },
  });
  await expect((await ben.open('moderation')).getByText('Only moderators')).toBeVisible();

  const page = await mia.open('moderation');
  await button(page, 'Review and add').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dr Wolf');
  const hours = page.getByRole('textbox', { name: 'Opening hours' });
  await hours.fill('ask the owner');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Write hours like');
  await hours.fill('24/7');
  await button(page, 'Save').click();
  await expect(page.getByText('No open reports')).toBeVisible();

  const { venues } = await ben.call(venueSearchEndpoints.search, { query: position });
  expect(venues).toMatchObject([{ name: 'Dr Wolf', open: { state: 'open' } }]);
});

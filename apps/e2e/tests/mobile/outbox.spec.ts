import { feedEndpoints } from '@pet-friends/contracts/feed';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { publish } from '../../../api/test/support/posts';
import { test } from '../../support/feed';
import { button, expect, field } from '../../support/fixtures';
import { storeUnknownWrite } from '../../support/outbox';
import { importPlaces } from '../../support/places';

test('a write that always gets 500, or is of an unknown kind, is set aside with Retry and Discard', async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  const params = await publish(ada);
  const stored = () => ada.call(feedEndpoints.read, { params });
  const page = await ben.open(`posts/${params.id}`);
  await storeUnknownWrite(page);
  await page.clock.install();
  await page.reload();
  await page.route(/\/comments$/, (route) => route.fulfill({ status: 500 }));
  await field(page, 'Add a comment').fill('What a swimmer');
  await button(page, 'Send comment').click();
  await button(page, 'Like, 0 likes').click();
  await expect(async () => {
    await page.clock.fastForward(2000);
    expect(await stored()).toMatchObject({ likeCount: 1, commentCount: 0 });
  }).toPass({ intervals: [200] });

  await page.unrouteAll();
  await button(page, '2 changes set aside').click();
  const comment = page.getByRole('group', { name: 'A comment' });
  await expect(comment).toContainText('What a swimmer');
  await button(comment, 'Retry').click();
  await expect.poll(stored).toMatchObject({ commentCount: 1 });
  await button(page.getByRole('group', { name: 'A change' }), 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Nothing is set aside.')).toBeVisible();
});

test('a rating that was refused during a suspension can be discarded', async ({ join, server }) => {
  const [ada, mia] = [await join('ada'), await join('mia', { moderator: true })];
  const id = (await importPlaces(server, ada))('');
  const page = await ada.open(`places/${id}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Tip (optional)').fill('A rude tip');
  const body = { targetType: 'member', targetId: ada.id, reason: 'Rude' } as const;
  const params = await mia.call(reportEndpoints.create, { body });
  await mia.call(reportEndpoints.decide, { params, body: { action: 'suspend' } });
  await button(page, 'Save rating').click();
  await expect(page.getByText('Your rating was not saved')).toBeVisible();

  await mia.call(reportEndpoints.liftSuspension, { params: { id: ada.id } });
  await page.reload();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText(/suspended|A rude tip/)).toHaveCount(0);
  expect((await ada.call(venueEndpoints.read, { params: { id }, query: {} })).ownRating).toBeNull();
});

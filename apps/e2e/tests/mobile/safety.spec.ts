import { billingEndpoints } from '@pet-friends/contracts/billing';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import type { Page } from '@playwright/test';
import { publish } from '../../../api/test/support/posts';
import { test } from '../../support/feed';
import { button, expect, field } from '../../support/fixtures';
import { doubleTap } from '../../support/taps';

async function sendReport(page: Page) {
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will look at it')).toBeVisible();
}

test("a blocked member loses the blocker's profile and posts; the blocker sees Unblock", async ({
  join,
}) => {
  const [ada, ben] = [await join('ada'), await join('ben')];
  await publish(ada, { caption: 'At the lake' });
  const blocked = await ben.open('feed');
  await button(blocked, /^ada/).click();
  await expect(button(blocked, 'Report ada')).toBeVisible();

  const blocker = await ada.open(`members/${ben.id}`);
  await button(blocker, 'Block ben').click();
  await button(blocker, 'Block').click();
  await expect(button(blocked, 'Report ada')).toBeHidden();
  await expect(button(blocked, 'Unblock')).toBeHidden();
  await button(blocked, 'Back').click();
  await expect(blocked.getByText('No posts yet')).toBeVisible();

  await blocker.goto(`/app/members/${ben.id}`);
  await expect(blocker.getByText('You have blocked ben')).toBeVisible();
  await button(blocker, 'Unblock').click();
  await expect(button(blocker, 'Block ben')).toBeVisible();
  await expect(blocked.getByText('At the lake')).toBeVisible();
});

test('members are reported from a profile and from the admirers, where a double tap passes one', async ({
  join,
}) => {
  const [ada, ben, cem] = [
    await join('ada', { moderator: true }),
    await join('ben'),
    await join('cem'),
  ];
  await ada.call(billingEndpoints.purchase, { body: { tier: 'premium' } });
  for (const { call, dog } of [ben, cem]) {
    await call(matchEndpoints.like, {
      body: { fromDogId: dog.id, toDogId: ada.dog.id, kind: 'like' },
    });
  }
  const page = await ada.open(`members/${ben.id}`);
  await button(page, 'Report ben').click();
  await sendReport(page);

  await page.goto(`/app/dogs/${ada.dog.id}/likes`);
  await button(page, 'Options for Rex').first().click();
  await button(page, 'Report member').click();
  await sendReport(page);
  expect((await ada.call(reportEndpoints.listOpen, { query: {} })).reports).toMatchObject(
    [ben, cem].map(({ id }) => ({ targetType: 'member', targetId: id })),
  );

  await doubleTap(page, button(page, /^Pass/).first());
  const query = { dogId: ada.dog.id };
  await expect
    .poll(async () => (await ada.call(matchEndpoints.admirers, { query })).dogs)
    .toMatchObject([{ owner: { id: ben.id } }]);
  await expect(button(page, /^Pass/)).toHaveCount(1);
});

test("a suggestion keeps the searched name, and never sends the member's own position", async ({
  join,
  open,
}) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  const home = { latitude: 52.52, longitude: 13.4 };
  const page = await open(ben, 'suggest-place?name=Zzyzx', {
    geolocation: home,
    permissions: ['geolocation'],
  });
  await expect(field(page, 'Name')).toHaveValue('Zzyzx');
  const queue = async () => (await mia.call(reportEndpoints.listOpen, { query: {} })).reports;

  await button(page, 'Send suggestion').click();
  await expect(page.getByRole('alert')).toContainText('Place the pin first');
  expect(await queue()).toEqual([]);

  // The map's code is fetched apart, and a drag before it has come moves nothing.
  await expect(async () => {
    const map = page.getByRole('region', { name: /Move it until/ });
    await map.hover({ position: { x: 60, y: 100 } });
    await page.mouse.down();
    const { x, y } = (await map.boundingBox())!;
    await page.mouse.move(x + 200, y + 100, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByRole('alert')).toBeHidden({ timeout: 2000 });
  }).toPass();
  await button(page, 'Send suggestion').click();
  await expect(page.getByText('Thanks. A moderator will look at it.')).toBeVisible();
  const [{ content } = { content: null }] = await queue();
  expect(content?.place?.name).toBe('Zzyzx');
  expect(content?.place?.lon).toBeLessThan(home.longitude - 0.0005);
});

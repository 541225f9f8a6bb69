import { billingEndpoints } from '@pet-friends/contracts/billing';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { publish } from '../../../api/test/support/posts';
import { sampleDog } from '../../../api/test/support/samples';
import { button, expect, field } from '../../support/fixtures';
import { test } from '../../support/social';

test('who liked my dog opens with Premium, and a like from there makes a friendship', async ({
  join,
  open,
}) => {
  const [ada, bob, cem] = [await join('Rex'), await join('Luna'), await join('Milo')];
  for (const admirer of [bob, cem]) await admirer.like(ada);
  const page = await open(ada, 'match');
  await button(page, 'Liked you').click();
  await expect(page.getByText('See who liked your dog')).toBeVisible();
  await button(page, 'Get Premium').click();
  await expect(page).toHaveURL(/match$/);

  await button(page, 'Liked you').click();
  await expect(page).toHaveURL(/likes$/);
  await button(page, 'Pass on Milo').click();
  await button(page, 'Like Luna').click();
  await button(page, 'Keep looking').click();
  await expect(page.getByText('Dogs that like yours wait here')).toBeVisible();
  expect(await ada.friendships()).toMatchObject([{ friend: { id: bob.id } }]);
});

test('each dog has a deck of its own, and the choice of dog lasts', async ({ join, open }) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await ada.call(billingEndpoints.purchase, { body: { tier: 'plus' } });
  const bruno = await ada.call(dogEndpoints.create, { body: sampleDog({ name: 'Bruno' }) });
  await ada.like(bob);
  const page = await open(ada, 'match');
  await expect(page.getByText('No more dogs nearby')).toBeVisible();

  await button(page, 'Rex').click();
  await expect(page.getByRole('radio', { name: 'Rex' })).toBeChecked();
  await page.getByRole('radio', { name: 'Bruno' }).click();
  await expect(button(page, 'Like Luna')).toBeVisible();
  await page.reload();
  await button(page, 'Like Luna').click();
  await expect(page.getByText('No more dogs nearby')).toBeVisible();

  await bob.call(matchEndpoints.like, {
    body: { fromDogId: bob.dog.id, toDogId: bruno.id, kind: 'like' },
  });
  await expect(page.getByText('Bruno and Luna like each other')).toBeVisible();
});

test('a dog reported from its card reaches the moderators', async ({ join, open, server }) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await server.cli('grant-moderator', ada.username);
  const page = await open(ada, 'match');
  await button(page, 'Options for Luna').click();
  await button(page, 'Report dog').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toHaveText('Say what is wrong.');
  await field(page, 'Details').fill('A stock photo');
  await button(page, 'Send report').click();

  await expect(page.getByText('A moderator will look at it')).toBeVisible();
  expect((await ada.call(reportEndpoints.listOpen, { query: {} })).reports).toMatchObject([
    { targetType: 'dog', targetId: bob.dog.id, reason: 'A stock photo' },
  ]);
});

test('a member blocked on their profile leaves the Feed', async ({ join, open }) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await publish(bob, { caption: 'At the lake' });
  const page = await open(ada, 'feed');
  await button(page, new RegExp(`^${bob.username}`)).click();
  await button(page, `Block ${bob.username}`).click();
  await button(page, 'Block').click();

  await expect(page.getByText('No posts yet')).toBeVisible();
  expect((await ada.call(matchEndpoints.blocks, { query: {} })).blocks).toMatchObject([
    { member: { id: bob.id } },
  ]);
});

test("a blocker's dog leaves an open Match and an open list of admirers", async ({
  join,
  open,
}) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await ada.call(billingEndpoints.purchase, { body: { tier: 'premium' } });
  await bob.like(ada);
  const [match, admirers] = [await open(ada, 'match'), await open(ada, `dogs/${ada.dog.id}/likes`)];
  await expect(match.getByText('Luna').first()).toBeVisible();
  await expect(button(admirers, 'Like Luna')).toBeVisible();

  await bob.call(matchEndpoints.block, { params: { id: ada.id } });
  await expect(match.getByText('No more dogs nearby')).toBeVisible();
  await expect(admirers.getByText('Dogs that like yours wait here')).toBeVisible();
});

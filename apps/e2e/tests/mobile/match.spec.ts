import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import type { Page } from '@playwright/test';
import { exportOf } from '../../../api/test/support/export';
import { PASSWORD } from '../../support/members';
import { button, expect } from '../../support/fixtures';
import { test, type Owner } from '../../support/social';

const card = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const celebration = (page: Page) => page.getByRole('dialog', { name: "It's a friendship!" });
const likesOf = async (member: Owner) => (await exportOf(member, PASSWORD)).likes;

async function swipe(page: Page, name: string, direction: 'left' | 'right') {
  await card(page, name).hover();
  const { x, y, width } = (await card(page, name).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + (direction === 'right' ? 160 : -160), y, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 4: a mutual like shows the friendship, and a chat, to both', async ({
  join,
  open,
}) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  const adaPage = await open(ada, 'match');
  await button(adaPage, 'Like Luna').click();
  await expect(adaPage.getByText('No more dogs nearby')).toBeVisible();

  const bobPage = await open(bob, 'match');
  await swipe(bobPage, 'Rex', 'right');
  await expect(celebration(bobPage)).toContainText('Luna and Rex like each other');
  await expect(celebration(adaPage)).toContainText('Rex and Luna like each other');

  await button(bobPage, 'Send a message').click();
  await expect(bobPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await button(adaPage, 'Keep looking').click();
  await button(adaPage, 'Friends').click();
  await button(adaPage, /^Luna/).click();
  await expect(adaPage.getByText(`You are friends with ${bob.username}`)).toBeVisible();
  await expect.poll(ada.friendships).toMatchObject([{ isNew: false }]);
});

test('acceptance check 5: a like that is passed on makes no friendship and no chat', async ({
  join,
  open,
}) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await ada.like(bob);
  await swipe(await open(bob, 'match'), 'Rex', 'left');
  await expect.poll(() => likesOf(bob)).toMatchObject([{ kind: 'pass' }]);

  await expect((await open(ada, 'friends')).getByText('No friends yet')).toBeVisible();
  expect(await bob.friendships()).toEqual([]);
  const attempt = await ada.send(chatEndpoints.send, {
    params: { id: bob.id },
    body: { id: randomUUID(), body: 'Hello' },
  });
  expect(attempt.status).toBe(404);
});

test('acceptance check 6: the 21st like of a free member opens the Paywall and is not stored', async ({
  join,
  open,
}) => {
  test.slow();
  const ada = await join('Rex');
  for (let i = 0; i < 20; i += 1) await ada.like(await join(`Dog ${i}`));
  await join('Luna');
  const page = await open(ada, 'match');
  await expect(page.getByText('No likes left today')).toBeVisible();

  await swipe(page, 'Luna', 'right');
  await expect(page.getByText('You have used today’s likes')).toBeVisible();
  expect(await likesOf(ada)).toHaveLength(20);

  await button(page, 'Back').click();
  await button(page, 'Pass on Luna').click();
  await expect(page.getByText('No more dogs nearby')).toBeVisible();
});

test('likes made offline wait, and count when the link returns', async ({ join, open }) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  await bob.like(ada);
  const page = await open(ada, 'match');
  await expect(card(page, 'Luna')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Like Luna').click();
  await expect(page.getByText('Waiting for connection').filter({ visible: true })).toBeVisible();
  await expect(card(page, 'Luna')).toBeHidden();
  await page.context().setOffline(false);
  await expect(celebration(page)).toBeVisible();
});

test('a member blocked from a card is listed in Profile, and returns once unblocked', async ({
  join,
  open,
}) => {
  const [ada, bob] = [await join('Rex'), await join('Luna')];
  const page = await open(ada, 'match');
  await button(page, 'Options for Luna').click();
  await button(page, 'Block').click();
  await expect(page.getByText(`Block ${bob.username}?`)).toBeVisible();
  await button(page, 'Block').click();
  await expect(page.getByText('No more dogs nearby')).toBeVisible();

  await button(page, 'Profile').click();
  await button(page, `Unblock ${bob.username}`).click();
  await button(page, 'Back').click();
  await expect(card(page, 'Luna')).toBeVisible();
});

import { accountEndpoints } from '@pet-friends/contracts/account';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { button, expect } from '../../support/fixtures';
import { PASSWORD } from '../../support/members';
import { bubbles, test, write } from '../../support/social';

test('a message raises the unread count and a notice, which opens the chat and marks it read', async ({
  friends: { ada, bob, id },
  open,
}) => {
  const bobPage = await open(bob, 'discover');
  const adaPage = await open(ada, `friends/${id}`);
  await write(adaPage, 'First');
  await expect(button(bobPage, 'Friends, 1 unread')).toBeVisible();
  await expect(adaPage.getByText(/· Sent$/)).toBeVisible();

  // A notice needs the socket, which may still have been connecting.
  await expect(async () => {
    await ada.say(id, 'Park at 5?');
    await button(bobPage, /Park at 5\?/).click({ timeout: 3000 });
  }).toPass();
  await expect(bobPage.getByRole('log')).toContainText('First');
  await expect(adaPage.getByText(/· Read$/).first()).toBeVisible();
  await button(bobPage, 'Back').click();
  await expect(button(bobPage, 'Friends')).toBeVisible();
});

test('older history loads on scrolling up', async ({ friends: { ada, bob, id }, open }) => {
  for (let i = 1; i <= 70; i += 1) await bob.say(id, `Note ${i}`);
  const page = await open(ada, `friends/${id}`);
  await expect(page.getByText('Note 70')).toBeInViewport();
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('unfriending ends the chat on both phones', async ({ friends: { ada, bob, id }, open }) => {
  const bobPage = await open(bob, `friends/${id}`);
  await write(bobPage, 'Hello');
  const adaPage = await open(ada, 'friends');
  await button(adaPage, /^Luna/).click();
  await button(adaPage, 'Chat options').click();
  await button(adaPage, 'Unfriend').click();
  await expect(adaPage.getByText(`Unfriend ${bob.username}?`)).toBeVisible();
  await button(adaPage, 'Unfriend').click();
  await expect(adaPage.getByText('No friends yet')).toBeVisible();
  await expect(bobPage.getByText('This chat has ended')).toBeVisible();
  await expect(bobPage.getByText('Hello')).toBeHidden();
});

test('a refused message stays at hand', async ({ friends: { ada, bob, id }, open }) => {
  const page = await open(ada, `friends/${id}`);
  await expect(button(page, 'Send')).toBeDisabled();
  await page.context().setOffline(true);
  await write(page, 'Too late');
  await bob.call(chatEndpoints.unfriend, { params: { id } });
  await page.context().setOffline(false);
  await expect(
    page.getByText('A message was not sent. This friendship has ended.').last(),
  ).toBeVisible();
  await expect(button(page, /Too late.*Not sent/)).toBeVisible();
});

test("a deleted friend's chat shows Deleted user", async ({ friends: { ada, bob, id }, open }) => {
  await bob.say(id, 'Goodbye');
  await bob.call(accountEndpoints.remove, { body: { password: PASSWORD } });
  const page = await open(ada, 'friends');
  await button(page, /^Deleted user/).click();
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect.poll(() => bubbles(page, /^Goodbye$/)).toEqual(['Goodbye']);
  await expect(button(page, 'Send')).toBeHidden();
});

import type { Page } from '@playwright/test';
import { button, expect } from '../../support/fixtures';
import { PASSWORD } from '../../support/members';
import { bubbles, cutLink, test, write } from '../../support/social';

const waitingBadge = (page: Page) =>
  page.getByText('Waiting for connection').filter({ visible: true });
const PATIENTLY = { timeout: 30_000 };

async function goOffline(page: Page) {
  await expect(button(page, 'Send')).toBeVisible();
  await page.context().setOffline(true);
}

test('acceptance check 11: a message sent offline is queued, then delivered', async ({
  friends: { ada, bob, id },
  open,
}) => {
  const [adaPage, bobPage] = [await open(ada, `friends/${id}`), await open(bob, `friends/${id}`)];
  await goOffline(adaPage);
  await write(adaPage, 'From the plane');
  await expect(waitingBadge(adaPage)).toBeVisible();
  await expect(adaPage.getByRole('log')).toContainText('From the planeQueued');
  expect(await bob.friendships()).toMatchObject([{ lastMessage: null }]);

  await adaPage.context().setOffline(false);
  await expect(bobPage.getByRole('log')).toContainText('From the plane');
  await expect(waitingBadge(adaPage)).toBeHidden();
});

test('messages queued offline keep their place before one sent as the link returns', async ({
  friends: { ada, bob, id },
  open,
}) => {
  const [adaPage, bobPage] = [await open(ada, `friends/${id}`), await open(bob, `friends/${id}`)];
  await goOffline(adaPage);
  for (const text of ['A', 'B', 'C']) await write(adaPage, text);
  await adaPage.getByRole('textbox', { name: 'Message' }).fill('D');
  await Promise.all([adaPage.context().setOffline(false), button(adaPage, 'Send').click()]);
  for (const page of [bobPage, adaPage])
    await expect.poll(() => bubbles(page, /^[A-D]$/)).toEqual(['A', 'B', 'C', 'D']);
});

test('a message whose answer is lost twice is one message, one bubble and one unread', async ({
  friends: { ada, bob, id },
  open,
}) => {
  const page = await open(ada, `friends/${id}`);
  let attempts = 0;
  await page.route('**/messages', async (route) => {
    const response = await route.fetch();
    await ((attempts += 1) <= 2 ? route.abort() : route.fulfill({ response }));
  });
  await write(page, 'Once');
  for (const made of [1, 2]) {
    await expect.poll(() => attempts).toBeGreaterThanOrEqual(made);
    await page.reload();
  }
  await expect.poll(() => attempts, PATIENTLY).toBeGreaterThanOrEqual(3);

  await expect.poll(() => bubbles(page, /^Once$/)).toEqual(['Once']);
  expect(await bob.friendships()).toMatchObject([{ unread: 1, lastMessage: { seq: 1 } }]);
  const bobPage = await open(bob, `friends/${id}`);
  await expect.poll(() => bubbles(bobPage, /^Once$/)).toEqual(['Once']);
});

test('an open chat catches up after the server restarts', async ({
  friends: { ada, bob, id },
  open,
  server,
}) => {
  test.slow();
  const page = await open(ada, `friends/${id}`);
  let isHeldBack = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isHeldBack ? socket.close() : void socket.connectToServer(),
  );
  await page.reload();
  await bob.say(id, 'Early');
  await expect(page.getByRole('log')).toContainText('Early');

  isHeldBack = true;
  await server.restart();
  await bob.say(id, 'Before');
  isHeldBack = false;
  await expect(page.getByRole('log')).toContainText('Before', PATIENTLY);
  await bob.say(id, 'After');
  await expect
    .poll(() => bubbles(page, /^(Early|Before|After)$/))
    .toEqual(['Early', 'Before', 'After']);
});

test('a cold start with no network shows the chat, and its queue outlasts another', async ({
  friends: { ada, bob, id },
  open,
}) => {
  test.slow();
  for (const text of ['One', 'Two']) await bob.say(id, text);
  const page = await open(ada, `friends/${id}`);
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('"One"'));

  const restoreLink = await cutLink(page);
  await page.reload();
  await write(page, 'Three');
  await expect(waitingBadge(page)).toBeVisible();
  await page.reload();
  await expect.poll(() => bubbles(page, /^(One|Two|Three)$/)).toEqual(['One', 'Two', 'Three']);

  restoreLink();
  await expect.poll(bob.friendships, PATIENTLY).toMatchObject([{ lastMessage: { body: 'Three' } }]);
});

test("one member's queued message is neither sent as nor shown to the next", async ({
  friends: { ada, bob, id },
  open,
}) => {
  const page = await open(ada, `friends/${id}`);
  await page.route('**/messages', (route) => route.abort());
  await write(page, 'Private words');
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not been sent yet')).toBeVisible();
  await button(page, 'Discard and sign out').click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(bob.email);
  await page.unroute('**/messages');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Friends').click();
  await button(page, /^Rex/).click();
  await write(page, 'Hello');
  // The queue keeps its order, so anything left in it would have gone first.
  await expect.poll(bob.friendships).toMatchObject([{ lastMessage: { seq: 1, body: 'Hello' } }]);
  await expect(page.getByText('Private words')).toHaveCount(0);
});

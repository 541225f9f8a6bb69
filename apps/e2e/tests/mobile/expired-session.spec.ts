import { authEndpoints } from '@pet-friends/contracts/auth';
import type { Page } from '@playwright/test';
import { button, expect, field } from '../../support/fixtures';
import { PASSWORD, storeSession } from '../../support/members';
import { allOnDevice, submitSignIn } from '../../support/privacy';
import { test, write, type Owner } from '../../support/social';

const WORDS = 'Waiting words';

async function expireWithMessageWaiting(page: Page, member: Owner, friendshipId: string) {
  await storeSession(page.context(), member);
  await page.route(/\/messages$/, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await page.goto(`/app/friends/${friendshipId}`);
  const attempt = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await write(page, WORDS);
  await attempt;
  await member.call(authEndpoints.signOut);
  await expect(field(page, 'E-mail')).toBeVisible();
  await page.unrouteAll();
}

test('a mistyped address erases nothing and makes no account', async ({
  page,
  friends: { ada, bob, id },
}) => {
  await expireWithMessageWaiting(page, ada, id);
  const mistyped = `x${ada.email}`;
  await submitSignIn(page, mistyped);
  await expect(page.getByRole('dialog')).toContainText(mistyped);
  await button(page, 'Try again').click();

  await submitSignIn(page, ada.email);
  await expect.poll(async () => (await bob.friendships())[0]?.lastMessage?.body).toBe(WORDS);
  const body = { email: mistyped, password: PASSWORD };
  expect(await bob.call(authEndpoints.signIn, { body: { ...body, create: true } })).toMatchObject({
    isNew: true,
  });
});

test('another member who cancels is signed out again, and one who goes on clears the device', async ({
  page,
  friends: { ada, bob, id },
}) => {
  await expireWithMessageWaiting(page, ada, id);
  const signIn = page.waitForResponse(/\/auth\/signin$/);
  await submitSignIn(page, bob.email);
  const headers = { authorization: `Bearer ${(await (await signIn).json()).token}` };
  await button(page, 'Cancel').click();
  await expect.poll(async () => (await page.request.get('/me', { headers })).status()).toBe(401);

  await submitSignIn(page, bob.email);
  await button(page, 'Discard and continue').click();
  await expect(field(page, 'E-mail')).toBeHidden();
  expect(await allOnDevice(page)).not.toContain(WORDS);
});

test('a member who was signed out can remove their data from the device', async ({
  page,
  friends: { ada, id },
}) => {
  await expireWithMessageWaiting(page, ada, id);
  await button(page, 'Remove my data from this device').click();
  await button(page, 'Discard and remove').click();
  await expect(page.getByText('You were signed out')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp([ada.id, ada.username, WORDS].join('|')));
});

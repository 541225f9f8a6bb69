import { DAY_MS, toIso } from '@pet-friends/core/time';
import { button, expect } from '../../support/fixtures';
import { importAround } from '../../support/map';
import { submitSignIn } from '../../support/privacy';
import { test } from '../../support/social';

const TOWN = { lat: 49.3, lon: 8.8 };

test('a venue goes to a friend and to a stranger, with its planned time', async ({
  page,
  server,
  friends: { ada, bob, id },
  open,
}) => {
  const ids = await importAround(server, ada, TOWN, [
    [{ amenity: 'cafe', name: 'Corner Cup', dog: 'outside', opening_hours: '24/7' }, [0, 0]],
  ]);
  const at = `${toIso(Date.now() + 2 * DAY_MS).slice(0, 10)}T12:30:00.000Z`;
  const plan = / at 1[34]:30/;
  const phone = await open(ada, `places/${ids['Corner Cup']}?at=${at}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await test.step("in the friend's chat it is a card that opens the page", async () => {
    await button(phone, 'Share').click();
    await button(phone, /Luna/).click();
    const friend = await open(bob, `friends/${id}`);
    await expect(friend.getByRole('log').getByText('How about Corner Cup?')).toBeVisible();
    await expect(button(friend, /^Corner Cup, .*Dogs outside only/)).toContainText(plan);
    await button(friend, /^Corner Cup, /).click();
    await expect(friend.getByText(/^Shown for/)).toContainText(plan);
  });

  await test.step('the link shows it to someone signed out, and outlasts a reload of sign-in', async () => {
    await button(phone, 'Share').click();
    await button(phone, /^Share a link/).click();
    await expect(phone.getByText('Link copied')).toBeVisible();
    await page.goto(await phone.evaluate(() => navigator.clipboard.readText()));
    await expect(page.getByRole('heading', { name: 'Corner Cup' })).toBeVisible();
    await expect(page.getByText(plan)).toBeVisible();

    await button(page, 'Sign in or join').click();
    await expect(page).toHaveURL(/sign-in$/);
    await page.reload();
    await submitSignIn(page, bob.email);
    await expect(button(page, 'Save')).toBeVisible();
    await expect(page.getByText(/^Shown for/)).toContainText(plan);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/discover$/);
  });
});

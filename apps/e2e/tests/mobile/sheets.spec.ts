import { button, expect, field } from '../../support/fixtures';
import { test } from '../../support/social';

test('a sheet asks before it drops what was typed, and only then', async ({ join, open }) => {
  const page = await open(await join('Rex'), 'profile');
  await button(page, 'Edit username').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Edit username').click();
  await field(page, 'Username').fill('half_a_name');
  await button(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Username')).toHaveValue('half_a_name');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet steps aside for the next screen, and returns with its input', async ({
  friends: { ada, bob, id },
  open,
}) => {
  const page = await open(ada, 'profile');
  await button(page, 'Edit username').click();
  await field(page, 'Username').fill('half_a_name');
  // A message gives a banner only once the socket is up.
  await expect(async () => {
    await bob.say(id, 'Park?');
    await page.getByRole('status').getByText('Park?').click({ timeout: 3000 });
  }).toPass();

  await expect(field(page, 'Message')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await expect(field(page, 'Username')).toHaveValue('half_a_name');
});

import { memberEndpoints } from '@pet-friends/contracts/members';
import { button, expect, field, test } from '../../support/fixtures';
import { finishOnboarding, newPerson, submitSignIn } from '../../support/privacy';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

test('acceptance check 1: a new member reaches Discover, and Profile shows the dog and no e-mail', async ({
  page,
}) => {
  const ada = newPerson();
  await page.goto('/');
  await submitSignIn(page, ada.email);
  await finishOnboarding(page, ada);
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await button(page, 'Profile').click();
  await expect(page.getByText(ada.username).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(ada.dog).filter({ visible: true })).toBeVisible();
  expect(await page.content()).not.toContain(ada.marker);
});

test("acceptance check 10: another member's username is refused, and nothing changes", async ({
  page,
  member,
  register,
}) => {
  const other = await register();
  await page.goto('/app/profile');
  await button(page, 'Edit username').click();
  await field(page, 'Username').fill(other.username);
  await button(page, 'Save').click();
  await expect(page.getByText('This username is taken.')).toBeVisible();
  expect(await member.call(memberEndpoints.readOwn)).toMatchObject({ username: member.username });

  await field(page, 'Username').fill('still_free');
  await button(page, 'Save').click();
  await expect(field(page, 'Username')).toBeHidden();
  await expect(page.getByText('still_free')).toBeVisible();
});

test('the longest username can still be edited on the narrowest phone', async ({
  register,
  open,
}) => {
  const member = await register({ username: 'w'.repeat(20) });
  const page = await open(member, 'profile', { viewport: { width: 320, height: 568 } });
  await expect(button(page, 'Edit username')).toBeInViewport({ ratio: 1 });
});

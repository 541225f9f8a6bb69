import { matchEndpoints } from '@pet-friends/contracts/match';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { button, expect, field, test } from '../../support/fixtures';
import { finishOnboarding, newPerson, submitJoining } from '../../support/privacy';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

test('acceptance check 1: a new member reaches Discover, and Profile shows the dog and no e-mail', async ({
  page,
}) => {
  const ada = newPerson();
  await page.goto('/');
  await submitJoining(page, ada.email);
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

test('with location on, a home city far away leaves Match where the member is', async ({
  page,
  member,
  register,
}) => {
  await register({ dogName: 'Luna', profile: { lat: 52.52, lon: 13.4 } });
  const located = page.waitForResponse((response) =>
    /"lat"/.test(response.request().postData() ?? ''),
  );
  await page.goto('/app/profile');
  await located;
  await button(page, /^Home city/).click();
  await page.getByRole('dialog').locator('input').fill('Tokyo');
  await button(page, /^Tokyo, /)
    .first()
    .click();
  await expect(button(page, 'Home city, Tokyo')).toBeVisible();
  const deck = await member.call(matchEndpoints.deck, { query: { dogId: member.dog.id } });
  expect(deck.dogs).toMatchObject([{ name: 'Luna' }]);
});

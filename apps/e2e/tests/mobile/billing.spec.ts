import { billingEndpoints } from '@pet-friends/contracts/billing';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { button, expect, field, test } from '../../support/fixtures';

test('acceptance check 12: restoring on a new install gives Plus and its limits', async ({
  register,
  open,
}) => {
  const member = await register();
  const page = await open(member, 'profile');
  await button(page, /^Add a dog/).click();
  await expect(page.getByText('Your plan is Free.')).toBeVisible();

  // Bought after this phone read the profile, so that only Restore can bring the news.
  await member.call(billingEndpoints.purchase, { body: { tier: 'plus' } });
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('Your plan is Plus.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Add a dog/).click();
  await field(page, 'Name').fill('Luna');
  await field(page, 'Breed').fill('Beagle');
  await page.getByRole('combobox', { name: 'Year' }).selectOption({ index: 3 });
  await button(page, 'Save dog').click();
  await button(page, 'Profile').click();
  await expect(button(page, /^Luna/)).toBeVisible();
});

test('a double tap on Get Plus buys Plus, and a change of plan asks first', async ({
  page,
  member,
}) => {
  const tier = async () => (await member.call(memberEndpoints.readOwn)).tier;
  await page.goto('/app/plans');
  await button(page, 'Get Plus').dblclick({ delay: 100 });
  await expect(page.getByText('Your plan is Plus.')).toBeVisible();
  // On a slow machine the second tap may come late enough to ask.
  await page.reload();
  await button(page, 'Switch to Premium').click();
  await expect(page.getByText('Switch to Premium?')).toBeVisible();
  expect(await tier()).toBe('plus');
  await button(page, 'Switch').click();
  await expect.poll(tier).toBe('premium');
});

test('buying Plus at the dog limit goes on to the new dog', async ({ page, member: _ }) => {
  await page.goto('/app/profile');
  await button(page, /^Add a dog/).click();
  await button(page, 'Get Plus').click();
  await expect(field(page, 'Breed')).toBeVisible();
  await expect(page.getByText('no room for another dog')).toHaveCount(0);
});

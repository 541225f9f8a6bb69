import { billingEndpoints } from '@pet-friends/contracts/billing';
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

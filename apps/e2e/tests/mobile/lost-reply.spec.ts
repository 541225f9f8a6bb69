import { billingEndpoints } from '@pet-friends/contracts/billing';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { button, expect, field, test } from '../../support/fixtures';

test('a dog saved again after a lost reply is added once, as last typed', async ({
  page,
  member,
}) => {
  await member.call(billingEndpoints.purchase, { body: { tier: 'plus' } });
  await page.goto('/app/dogs/new');
  await page.route(/:\d+\/dogs$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Name').fill('Twin');
  await field(page, 'Breed').fill('Beagle');
  await page.getByLabel('Year').selectOption({ index: 3 });
  await button(page, 'Save dog').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await field(page, 'Name').fill('Single');
  await button(page, 'Save dog').click();
  await expect(field(page, 'Name')).toBeHidden();
  const { dogs } = await member.call(memberEndpoints.readOwn);
  expect(dogs.map(({ name }) => name)).toEqual(['Rex', 'Single']);
});

import { accountEndpoints } from '@pet-friends/contracts/account';
import { billingEndpoints } from '@pet-friends/contracts/billing';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { button, expect, field, test } from '../../support/fixtures';
import { loseNextReply } from '../../support/link';
import { PASSWORD } from '../../support/members';
import { RECOVERY_CODE, typeNewPassword } from '../../support/privacy';

test('a dog saved again after a lost reply is added once, as last typed', async ({
  page,
  member,
}) => {
  await member.call(billingEndpoints.purchase, { body: { tier: 'plus' } });
  await page.goto('/app/dogs/new');
  await loseNextReply(page, /:\d+\/dogs$/);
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

test('a password change and a reset, each sent again after a lost reply, end with a code that works', async ({
  page,
  member,
}) => {
  async function sendTwice(url: RegExp, label: string) {
    await loseNextReply(page, url);
    await button(page, label).click();
    await expect(page.getByRole('alert')).toContainText('try the new password');
    await button(page, label).click();
    await expect(page.getByText('Your new password was already in place')).toBeVisible();
    return page.getByText(RECOVERY_CODE).innerText();
  }
  await page.goto('/app/profile/password');
  await field(page, 'Current password').fill(PASSWORD);
  await typeNewPassword(page, 'a second password');
  const recoveryCode = await sendTwice(/\/me\/password$/, 'Save');
  const check = await member.call(accountEndpoints.checkRecoveryCode, { body: { recoveryCode } });
  expect(check.isCurrent).toBe(true);

  await page.goto('/app/profile');
  await button(page, 'Sign out').click();
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(member.email);
  await field(page, 'Recovery code').fill(recoveryCode);
  await typeNewPassword(page, 'a third password');
  expect(await sendTwice(/\/auth\/recover$/, 'Reset password')).not.toBe(recoveryCode);
});

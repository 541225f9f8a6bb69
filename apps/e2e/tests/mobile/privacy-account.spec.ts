import { button, expect, field, test } from '../../support/fixtures';
import { PASSWORD } from '../../support/members';
import {
  allOnDevice,
  joinAndOpenProfile,
  newPerson,
  RECOVERY_CODE,
  submitSignIn,
  typeNewPassword,
} from '../../support/privacy';

test.use({
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: { latitude: 52.52, longitude: 13.4 },
});

const NEW_PASSWORD = 'a better password';

test('the code from Onboarding resets a forgotten password, and a new code takes its place', async ({
  page,
}) => {
  const ada = newPerson();
  const code = await joinAndOpenProfile(page, ada);
  await button(page, 'Sign out').click();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Recovery code').fill('WRONG');
  await field(page, 'E-mail').fill(ada.email);
  await typeNewPassword(page, NEW_PASSWORD);
  await button(page, 'Reset password').click();
  await expect(page.getByRole('alert')).toContainText('does not match');
  await field(page, 'Recovery code').fill(code);
  await button(page, 'Reset password').click();

  await button(page, 'Copy recovery code').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(RECOVERY_CODE)).toHaveText(copied);
  expect(copied).not.toBe(code);
  // Going back leaves the member signed in, and the code at hand.
  await page.goBack();
  await button(page, 'Profile').click();
  await button(page, 'Show code').click();
  await expect(page.getByText(RECOVERY_CODE)).toHaveText(copied);
  await button(page, 'I have saved it').click();
  await button(page, 'New recovery code').click();
  await field(page, 'Current password').fill(NEW_PASSWORD);
  await button(page, 'Make a new code').click();
  await expect(page.getByText(RECOVERY_CODE)).not.toHaveText(copied);
  expect(await allOnDevice(page)).not.toContain(ada.marker);
});

test('a member changes their address and password, and signs in with the new ones', async ({
  page,
}) => {
  const ada = newPerson();
  const { marker } = newPerson();
  const moved = { marker, email: `${ada.username}@${marker}.example` };
  await joinAndOpenProfile(page, ada);
  await button(page, 'Change e-mail').click();
  await field(page, 'New e-mail').fill(moved.email);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('This is how your e-mail address starts')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Change password').click();
  await typeNewPassword(page, NEW_PASSWORD);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await button(page, 'I have saved it').click();
  expect(await allOnDevice(page)).not.toContain(moved.marker);

  await button(page, 'Sign out').click();
  await submitSignIn(page, moved.email, NEW_PASSWORD);
  await button(page, 'Profile').click();
  await expect(page.getByText(ada.username)).toBeVisible();
});

test('deleting the account takes the password and a confirmation, and clears the device', async ({
  page,
}) => {
  const ada = newPerson();
  await joinAndOpenProfile(page, ada);
  await button(page, 'Delete account').click();
  async function deleteWith(password: string) {
    await field(page, 'Current password').fill(password);
    await button(page, 'Delete my account').click();
    await button(page, 'Delete for good').click();
  }
  await deleteWith('not the password');
  await expect(page.getByRole('alert')).toHaveText('This is not your password.');
  await deleteWith(PASSWORD);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => allOnDevice(page)).not.toContain(ada.username);
  await submitSignIn(page, ada.email);
  await expect(page.getByText('No account found')).toBeVisible();
});

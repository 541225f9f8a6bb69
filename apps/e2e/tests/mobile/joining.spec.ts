import { authEndpoints } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { createClient } from '../../../api/test/support/client';
import { button, expect, field, test } from '../../support/fixtures';
import { loseNextReply } from '../../support/link';
import { PASSWORD } from '../../support/members';
import { newPerson, RECOVERY_CODE, submitSignIn } from '../../support/privacy';

test('a mistyped address makes no account: the app shows it, and offers three ways on', async ({
  page,
  register,
  server,
}) => {
  const email = (await register()).email.replace('example', 'exmaple');
  await page.goto('/');
  await submitSignIn(page, email);
  await expect(page.getByRole('dialog')).toContainText(email);
  await expect(button(page, "I'm new here")).toBeVisible();
  await button(page, 'Try again').click();
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');

  await button(page, 'Sign in').click();
  await button(page, 'Forgot password').click();
  await expect(field(page, 'Recovery code')).toBeVisible();
  const body = { email, password: PASSWORD };
  expect((await createClient(server.url).send(authEndpoints.signIn, { body })).status).toBe(401);
});

test('the first recovery code outlasts a lost reply and a restart, until it has been saved', async ({
  page,
  server,
}) => {
  const { email } = newPerson();
  await page.goto('/');
  await submitSignIn(page, email);
  await button(page, "I'm new here").click();
  await field(page, 'Repeat password').fill(`${PASSWORD}!`);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('The two passwords differ.');
  await field(page, 'Repeat password').fill(PASSWORD);
  await loseNextReply(page, /\/auth\/signin$/);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('cannot reach');
  await button(page, 'Create account').click();

  const recoveryCode = await page.getByText(RECOVERY_CODE).innerText();
  await page.reload();
  await expect(page.getByText(RECOVERY_CODE)).toHaveText(recoveryCode);
  await button(page, 'I have saved it').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(recoveryCode);
  const body = { email, recoveryCode, newPassword: PASSWORD };
  expect((await createClient(server.url).send(authEndpoints.recover, { body })).status).toBe(200);
});

test('a member signs another device out, and signing out offline revokes the token later', async ({
  page,
  member,
  server,
}) => {
  const body = { email: member.email, password: PASSWORD };
  const { token } = await createClient(server.url).call(authEndpoints.signIn, { body });
  const statusOf = async (held: string) =>
    (await createClient(server.url, held).send(memberEndpoints.readOwn)).status;
  await page.goto('/app/profile');
  await button(page, 'Signed-in devices').click();
  await button(page, 'Sign out Unknown device').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign out Unknown device')).toBeHidden();
  expect(await statusOf(token)).toBe(401);

  await button(page, 'Back').click();
  await page.route('**/auth/signout', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await statusOf(member.token)).toBe(200);
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => statusOf(member.token)).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.token);
});

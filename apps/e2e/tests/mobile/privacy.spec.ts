import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { button, expect, field, test } from '../../support/fixtures';
import { PASSWORD } from '../../support/members';
import {
  allOnDevice,
  finishOnboarding,
  joinAndOpenProfile,
  newPerson,
  RECOVERY_CODE,
  submitJoining,
} from '../../support/privacy';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

test('after sign-in, the address is on no screen and in no storage', async ({ page }) => {
  const ada = newPerson();
  const code = await joinAndOpenProfile(page, ada);
  async function expectNoTrace(heading: string) {
    await expect(page.getByRole('heading', { name: heading, exact: true }).last()).toBeVisible();
    await expect(page.getByRole('progressbar').filter({ hasNotText: '%' })).toHaveCount(0);
    const onDevice = await allOnDevice(page);
    expect(
      [ada.marker, PASSWORD, code].filter((trace) => onDevice.includes(trace)),
      heading,
    ).toEqual([]);
  }

  await button(page, 'Export my data').click();
  await field(page, 'Current password').fill('not the password');
  await button(page, 'Save the file').click();
  await expect(page.getByRole('alert')).toHaveText('This is not your password.');
  await field(page, 'Current password').fill(PASSWORD);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save the file').click(),
  ]);
  const exported = JSON.parse(
    strFromU8(unzipSync(await readFile(await download.path()))['data.json']!),
  );
  expect(exported).toMatchObject({ email: ada.email, dogs: [{ name: ada.dog }] });
  await expectNoTrace('Profile');

  for (const [row, heading = row] of [
    ['See my profile as others do', ada.dog],
    ['What is stored'],
    ['Change e-mail'],
    ['Change password'],
    ['New recovery code'],
    ['Signed-in devices'],
    ['Delete account'],
  ] as [string, string?][]) {
    await button(page, row).click();
    await expectNoTrace(heading);
    await button(page, 'Back').click();
  }
  await button(page, 'Back').click();
  for (const name of ['Map', 'Match', 'Feed', 'Walk', 'Discover']) {
    await page.getByRole('tab', { name }).click();
    await expectNoTrace(name);
  }
  expect(await allOnDevice(page)).toContain(ada.username);
});

for (const leaving of ['signs out', 'is signed out from elsewhere']) {
  test(`nothing is left of a member who ${leaving}, once another signs in`, async ({ page }) => {
    const [ada, ben] = [newPerson(), newPerson()];
    await joinAndOpenProfile(page, ada);
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain(ada.dog);
    const { token, memberId } = await page.evaluate(() => JSON.parse(localStorage.session).state);

    if (leaving === 'signs out') await button(page, 'Sign out').click();
    else
      await page.request.post('/auth/signout', { headers: { authorization: `Bearer ${token}` } });
    await submitJoining(page, ben.email);
    await expect(field(page, 'Username')).toHaveValue('');
    const onDevice = await allOnDevice(page);
    const traces = [ada.marker, ada.username, ada.dog, token, memberId, ben.marker];
    expect(traces.filter((trace) => onDevice.includes(trace))).toEqual([]);
  });
}

test('Onboarding and the dog form keep an address out of what others see', async ({ page }) => {
  const ada = { ...newPerson(), email: `${newPerson().marker}@ex.org` };
  const [name] = ada.email.split('@') as [string];
  await page.goto('/');
  await submitJoining(page, ada.email);
  await expect(page.getByText(RECOVERY_CODE)).toBeVisible();
  // The warning needs no memory of the address.
  await page.reload();
  await field(page, 'Username').fill(name);
  await expect(page.getByText('This is how your e-mail address starts')).toBeVisible();
  await field(page, 'Username').fill(`${name}_ex.org`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('spells out your e-mail address');

  await finishOnboarding(page, ada);
  await page.goto('/app/profile');
  await button(page, 'Edit username').click();
  await field(page, 'Username').fill(name);
  await expect(page.getByText('This is how your e-mail address starts')).toBeVisible();
  await page.reload();
  await button(page, new RegExp(ada.dog)).click();
  await field(page, 'Bio').fill('Write to ada (at) example (dot) com');
  await button(page, 'Save dog').click();
  await expect(page.getByRole('alert')).toContainText('leave e-mail addresses out');
});

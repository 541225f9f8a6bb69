import manifest from '../../../../package.json' with { type: 'json' };
import { button, expect, test } from '../../support/fixtures';
import { openWalkTab } from '../../support/walks';

test.use({ serverSettings: { OPERATOR_CONTACT: 'Call 555 0100', HOUSE_RULES: 'Be <b>kind</b>.' } });

test('theme and unit apply at once to open screens, and outlast a restart', async ({
  page,
  member: _,
}) => {
  await openWalkTab(page);
  await button(page, 'Profile').click();
  await button(page, 'Settings').click();
  for (const text of ['Call 555 0100', 'Be <b>kind</b>.', manifest.version])
    await expect(page.getByText(text)).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByText('Miles')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.goBack();
  await page.goBack();
  await button(page, 'Daily goal, 30 min · 1.24 mi').click();
  await page.getByRole('textbox', { name: 'Miles' }).fill('3');
  await button(page, 'Save').click();
  await expect(button(page, 'Daily goal, 30 min · 3 mi')).toBeVisible();

  await page.reload();
  await expect(page.getByText('30 min · 3 mi')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('an American phone starts with miles', async ({ register, open }) => {
  const page = await open(await register(), 'walk', { locale: 'en-US' });
  await expect(page.getByText('30 min · 1.24 mi')).toBeVisible();
});

test("Match's empty deck leads to the server's address and its QR code", async ({
  page,
  server,
  member: _,
}) => {
  await page.goto('/app/match');
  await button(page, 'Invite a friend').click();
  await expect(page.getByRole('img', { name: `QR code for ${server.url}` })).toBeVisible();
  await expect(page.getByText('works only on this computer')).toBeVisible();
});

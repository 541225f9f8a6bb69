import { walkEndpoints } from '@pet-friends/contracts/walks';
import type { Page } from '@playwright/test';
import { button, expect, field, test } from '../../support/fixtures';
import { submitSignIn } from '../../support/privacy';
import { openWalkTab } from '../../support/walks';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

const expectReplaced = (tab: Page) =>
  expect(tab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();

async function openTab(first: Page, path: string) {
  const tab = await first.context().newPage();
  await tab.goto(`/app/${path}`);
  return tab;
}

test('an older tab gives way, and comes back as whoever is signed in by then', async ({
  page,
  member,
  register,
}) => {
  const other = await register();
  await page.goto('/app/profile');
  await expect(page.getByText(member.username)).toBeVisible();
  const second = await openTab(page, 'profile');
  await expectReplaced(page);
  await button(second, 'Sign out').click();
  await submitSignIn(second, other.email);
  await expect(field(second, 'E-mail')).toBeHidden();

  await button(page, 'Use here').click();
  await expect(page.getByText(other.username)).toBeVisible();
  await expectReplaced(second);
});

test('a tab that has missed the news writes nothing back after a sign-out', async ({
  page,
  member,
}) => {
  await page.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  await page.goto('/app/discover');
  await expect(page.getByTestId('venue-card').first()).toBeVisible();
  const second = await openTab(page, 'profile');
  await button(second, 'Sign out').click();
  await expect(field(second, 'E-mail')).toBeVisible();

  // The old tab learns that its token is dead, and would store that beside its member's id.
  await expect(page.getByTestId('venue-card')).toHaveCount(0);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect([member.id, member.username].filter((trace) => stored.includes(trace))).toEqual([]);
});

test('a walk stays whole when it passes to another tab and back', async ({ page, member }) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(4);
  const second = await openTab(page, 'discover');
  await expectReplaced(page);
  await button(second, 'Resume').click();
  await walk.fixArrives();
  await walk.stroll(16);

  await button(page, 'Use here').click();
  await expectReplaced(second);
  await button(page, /Finish/).click();
  await button(page, 'Save walk').click();
  await expect
    .poll(async () => (await member.call(walkEndpoints.list, { query: {} })).walks)
    .toMatchObject([{ durationSec: 1200 }]);
});

import { DAY_MS } from '@pet-friends/core/time';
import type { Page } from '@playwright/test';
import { button, expect, test } from '../../support/fixtures';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.52, longitude: 13.4 } });

const MOVED = { latitude: 52.535, longitude: 13.42 };

const openMap = (page: Page) => page.getByRole('tab', { name: 'Map' }).click();

async function openDiscover(page: Page) {
  await page.goto('/app/discover');
  await expect(page.getByTestId('venue-card').first()).toBeVisible();
}

function store(page: Page, key: string, state: object) {
  return page.addInitScript(
    ([name, value]) => localStorage.setItem(name!, value!),
    [key, JSON.stringify({ state, version: 1 })],
  );
}

test('the map follows a member who has moved with the app open', async ({ page, member: _ }) => {
  await openDiscover(page);
  await page.context().setGeolocation(MOVED);
  const search = page.waitForRequest(/\/venues\/map\?.*lat=52\.535/);
  await openMap(page);
  expect(new URL((await search).url()).searchParams.get('lon')).toBe('13.42');
});

test('a stored position that cannot be renewed is not called "here"', async ({
  page,
  member: _,
}) => {
  await store(page, 'position', { status: 'allowed', position: { lat: 52.52, lon: 13.4 } });
  await page.context().setGeolocation(null);
  await page.goto('/app/map');
  await expect(page.getByRole('img', { name: 'Last known position' })).toBeVisible();

  await page.context().setGeolocation(MOVED);
  await button(page, 'Enable location').click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(page.getByText('Showing your last known position')).toBeHidden();
});

test('the map shows the time that Discover plans for', async ({ page, member: _ }) => {
  const day = Math.floor(Date.now() / DAY_MS) + 3;
  await store(page, 'venue-search', { when: { day, minute: 600 } });
  const planned = page.waitForRequest(/\/venues\?.*\bat=/);
  await openDiscover(page);
  const at = new URL((await planned).url()).searchParams.get('at');
  const search = page.waitForRequest(/\/venues\/map\?/);
  await openMap(page);
  expect(new URL((await search).url()).searchParams.get('at')).toBe(at);
});

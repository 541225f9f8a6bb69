import { cityEndpoints } from '@pet-friends/contracts/cities';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { metresBetween } from '@pet-friends/core/distance';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../../support/fixtures';
import { cutLink } from '../../support/social';

const BERLIN = { latitude: 52.52, longitude: 13.4 };

const mapOf = (page: Page) => page.getByRole('region', { name: 'Map of places' });
const pinsOf = (page: Page, name = /, /) => mapOf(page).getByRole('button', { name });

async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectCentredOn(page: Page, name: string) {
  const spot = mapOf(page).getByRole('img', { name });
  await expect(spot).toBeVisible();
  await expect
    .poll(async () => {
      const [map, mark] = [await middleOf(mapOf(page)), await middleOf(spot)];
      return Math.hypot(map.x - mark.x, map.y - mark.y);
    })
    .toBeLessThan(3);
}

async function openMapInBerlin(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(BERLIN);
  await page.goto('/app/map');
  await expectCentredOn(page, 'You are here');
  await expect(pinsOf(page).first()).toBeVisible();
}

function nextMapSearch(page: Page) {
  return page
    .waitForRequest(/\/venues\?.*limit=200/)
    .then((request) => Object.fromEntries(new URL(request.url()).searchParams));
}

test('acceptance check 3: without location the map centres on the city, and offers to enable it', async ({
  page,
  member,
}) => {
  const { cities } = await member.call(cityEndpoints.search, { query: { q: 'London' } });
  const london = cities[0]!;
  await member.call(memberEndpoints.updateOwn, { body: { cityId: london.id } });
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  const search = nextMapSearch(page);
  await page.goto('/app/map');

  await expectCentredOn(page, 'Centre of London');
  const { lat, lon } = await search;
  expect(metresBetween({ lat: Number(lat), lon: Number(lon) }, london)).toBeLessThan(10);
  await expect(pinsOf(page).first()).toBeVisible();
  await expect(page.getByText('Showing London')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(BERLIN);
  await page.getByRole('button', { name: 'Enable location' }).click();
  await expectCentredOn(page, 'You are here');
  await expect(page.getByText('Showing London')).toBeHidden();
});

test('"Search this area" asks about where the map was moved to', async ({ page, member: _ }) => {
  await openMapInBerlin(page);
  const searchHere = page.getByRole('button', { name: 'Search this area' });
  await expect(searchHere).toBeHidden();
  const { x, y } = await middleOf(mapOf(page));
  await page.mouse.move(x + 150, y);
  await page.mouse.down();
  await page.mouse.move(x - 150, y, { steps: 5 });
  await page.mouse.up();

  const search = nextMapSearch(page);
  await searchHere.click();
  expect(Number((await search).lon)).toBeGreaterThan(BERLIN.longitude + 0.003);
  await expect(searchHere).toBeHidden();
  await page.getByRole('button', { name: 'Centre the map again' }).click();
  await expectCentredOn(page, 'You are here');
});

test('the ground is plain, with rings and a scale, until the operator gives tiles', async ({
  page,
  member: _,
}) => {
  await openMapInBerlin(page);
  await expect(mapOf(page).getByText('1 km', { exact: true }).first()).toBeVisible();
  await expect(page.locator('.leaflet-control-scale-line')).toHaveText(/\d+ k?m/);
  await expect(page.locator('.leaflet-tile')).toHaveCount(0);

  const mapTileUrl = new URL(page.url()).origin + '/tiles/{z}/{x}/{y}.png';
  await page.route('**/settings', (route) => route.fulfill({ json: { mapTileUrl } }));
  const tile = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);
  await page.reload();
  await tile;
  await expect(page.locator('.leaflet-control-scale-line')).toBeVisible();
});

test('a pin opens a card for its place', async ({ page, member: _ }) => {
  await openMapInBerlin(page);
  const pin = pinsOf(page).first();
  const name = (await pin.getAttribute('title'))!.replace(/, [^,]+$/, '');
  await expect(page.getByText(name, { exact: true }).filter({ visible: true })).toHaveCount(0);
  await pin.press('Enter');
  await expect(page.getByText(name, { exact: true }).filter({ visible: true })).toBeInViewport();
});

test('after a cold start with no network, the map shows and filters the kept places', async ({
  page,
  member: _,
}) => {
  await openMapInBerlin(page);
  await page.waitForFunction(() => localStorage.getItem('venue-areas')?.includes('"cafe"'));
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('"Rex"'));
  await cutLink(page);
  await page.reload();

  await expect(page.getByText('Offline. Only places saved')).toBeVisible();
  await expect(pinsOf(page, /, Park$/).first()).toBeAttached();
  await page.getByRole('checkbox', { name: 'Café' }).click();
  await expect(pinsOf(page, /, Park$/)).toHaveCount(0);
  await pinsOf(page, /, Café$/)
    .first()
    .press('Enter');
  await page.getByTestId('venue-card').filter({ visible: true }).click();
  await expect(page.getByText('You are offline')).toBeVisible();
});

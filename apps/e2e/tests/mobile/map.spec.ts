import { cityEndpoints } from '@pet-friends/contracts/cities';
import { memberEndpoints } from '@pet-friends/contracts/members';
import type { Page, Route } from '@playwright/test';
import { cards, chip } from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';
import { tab } from '../../support/locators';
import {
  dragMap,
  expectCentredOn,
  importAround,
  mapOf,
  pinsOf,
  type Feature,
} from '../../support/map';
import { cutLink } from '../../support/social';

const BERLIN = { latitude: 52.52, longitude: 13.4 };
const TOWN = { lat: 49.3, lon: 8.8 };

async function openMapAt(page: Page, position = BERLIN) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
  await page.goto('/app/map');
  await expectCentredOn(page, 'You are here');
  await expect(pinsOf(page).first()).toBeVisible();
}

/** One for each pin, and its number for each cluster. */
async function venuesOnMap(page: Page) {
  const labels = await mapOf(page)
    .locator('button[title]')
    .evaluateAll((marks) => marks.map((mark) => mark.getAttribute('title')!));
  return labels.reduce((sum, label) => sum + Number(/^(\d+) places here/.exec(label)?.[1] ?? 1), 0);
}

test('acceptance check 3: without location the map centres on the city, and offers to enable it', async ({
  page,
  member,
}) => {
  const { cities } = await member.call(cityEndpoints.search, { query: { q: 'London' } });
  await member.call(memberEndpoints.updateOwn, { body: { cityId: cities[0]!.id } });
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.goto('/app/map');

  await expectCentredOn(page, 'Centre of London');
  await expect(pinsOf(page).first()).toBeVisible();
  await expect(page.getByText('Showing London')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(BERLIN);
  await button(page, 'Enable location').click();
  await expectCentredOn(page, 'You are here');
  await expect(page.getByText('Showing London')).toBeHidden();
});

test('List and Map are one search, with every match on the map', async ({
  page,
  server,
  member,
}) => {
  const cafes = Array.from({ length: 602 }, (_, n): Feature => [
    { amenity: 'cafe', name: `Kettle ${n}` },
    [300 + 14 * (n % 25), 14 * Math.floor(n / 25)],
  ]);
  await importAround(server, member, TOWN, [
    ...cafes,
    [{ amenity: 'veterinary', name: 'Southern Vet' }, [-150, -330]],
    [{ amenity: 'pub', name: 'Upstairs' }, [-200, 100]],
    [{ amenity: 'restaurant', name: 'Downstairs' }, [-200, 100]],
    [{ amenity: 'cafe', name: 'Far Kettle' }, [0, 9000]],
  ]);
  await openMapAt(page, { latitude: TOWN.lat, longitude: TOWN.lon });
  await expect(page.getByText('No streets here: this service has no map')).toBeVisible();

  await test.step('a lone pin has its name, and its card never covers it', async () => {
    await expect(mapOf(page).getByText('Southern Vet')).toBeVisible();
    await dragMap(page, 0, 60);
    const pin = pinsOf(page, /^Southern Vet/);
    await pin.press('Enter');
    await expect(cards(page)).toBeInViewport({ ratio: 1 });
    const gap = async () => (await cards(page).boundingBox())!.y - (await pin.boundingBox())!.y;
    await expect.poll(gap).toBeGreaterThan(60);
  });

  await test.step('venues on one spot are listed together', async () => {
    await button(page, 'Centre the map again').click();
    await pinsOf(page, /^2 places here/)
      .first()
      .press('Enter');
    await expect(cards(page)).toHaveCount(2);
  });

  await test.step('the filter and its count are shared, and no café is left off', async () => {
    await chip(page, 'Café').filter({ visible: true }).click();
    await expect(page.getByText('602 places').filter({ visible: true }).first()).toBeVisible();
    await button(page, 'Zoom out').click();
    await expect.poll(() => venuesOnMap(page)).toBe(602);
    await tab(page, 'Discover').click();
    await expect(chip(page, 'Café').filter({ visible: true })).toBeChecked();
    await tab(page, 'Map').click();
  });

  await test.step('"Search this area" reaches all that is in view, in the list too', async () => {
    for (let step = 0; step < 3; step += 1) await button(page, 'Zoom out').click();
    await expect(pinsOf(page, /^Far Kettle/)).toBeHidden();
    await button(page, 'Search this area').click();
    await expect(pinsOf(page, /^Far Kettle/)).toBeInViewport();
    await expect(button(page, 'Search this area')).toBeHidden();
    await tab(page, 'Discover').click();
    await expect(page.getByText('603 places').filter({ visible: true }).first()).toBeVisible();
    await tab(page, 'Map').click();
    await button(page, 'Centre the map again').click();
    await expect(pinsOf(page, /^Far Kettle/)).toBeHidden();
  });
});

test('without WebGL the map says so, and can still be moved and tapped', async ({
  page,
  member: _,
}) => {
  await openMapAt(page);
  await expect(page.getByText('this browser has WebGL turned off')).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();
  await dragMap(page, -120);
  await expect(button(page, 'Search this area')).toBeVisible();
  await button(page, 'Centre the map again').click();
  await expectCentredOn(page, 'You are here');
  await pinsOf(page).first().press('Enter');
  await expect(cards(page)).toBeInViewport();
});

test("the map's parts are fetched without waiting for one another", async ({ page, member: _ }) => {
  const held = new Promise<Route>((resolve) => void page.route('**/MapScreen-*.js', resolve));
  await page.route('**/MapFrame-*.js', () => undefined);
  await Promise.all([
    page.waitForRequest('**/MapFrame-*.js'),
    page.waitForRequest('**/tiles'),
    page.goto('/app/map', { waitUntil: 'commit' }),
  ]);
  await Promise.all([page.waitForRequest('**/StreetGround-*.js'), (await held).continue()]);
});

test('after a cold start with no network, the map shows and filters the kept places', async ({
  page,
  member: _,
}) => {
  await openMapAt(page);
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('packed'));
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('"Rex"'));
  await cutLink(page);
  await page.reload();

  await expect(
    page
      .getByText(/offline/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await chip(page, 'Café').filter({ visible: true }).click();
  await expect(pinsOf(page, /, (Park|Vet|Restaurant)$/)).toHaveCount(0);
  await pinsOf(page, /, Café$/)
    .first()
    .press('Enter');
  await cards(page).click();
  await expect(page.getByText('You are offline, so tips')).toBeVisible();
});

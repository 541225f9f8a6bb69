import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { photoFile } from '../../support/feed';
import { test as base, button, expect, field } from '../../support/fixtures';

const NAME = 'Café Wasserturm';
// Far from every sample place.
const PLACE = { lat: 64.14, lon: -21.9 };

const test = base.extend<{ cafeId: string }>({
  async cafeId({ server, member }, use) {
    const properties = {
      amenity: 'cafe',
      name: NAME,
      dog: 'outside',
      phone: '+354 555 0100',
      'addr:street': 'Tower Lane',
      opening_hours: 'Mo-Su 08:00-18:00',
    };
    const geometry = { type: 'Point', coordinates: [PLACE.lon, PLACE.lat] };
    const features = [{ type: 'Feature', geometry, properties }];
    const file = join(server.dataDir, 'cafe.geojson');
    await writeFile(file, JSON.stringify({ type: 'FeatureCollection', features }));
    await server.cli('import-venues', file);
    const found = async () =>
      (await member.call(venueSearchEndpoints.search, { query: PLACE })).venues;
    await expect.poll(found).toMatchObject([{ name: NAME }]);
    await use((await found())[0]!.id);
  },
});

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: PLACE.lat - 0.003, longitude: PLACE.lon },
});

test("a place shows its details, and a member's rating, photo and answer reach others", async ({
  page,
  cafeId,
  register,
  open,
}) => {
  await page.goto(`/app/places/${cafeId}`);
  await expect(page.getByRole('heading', { name: NAME }).first()).toBeVisible();
  await expect(button(page, 'Tower Lane')).toBeVisible();
  await expect(page.getByText('08:00–18:00')).toHaveCount(7);

  await button(page, /^Dogs outside only/).click();
  await page.getByRole('radio', { name: 'Dogs allowed inside' }).click();
  await expect(button(page, /^Dogs outside only/)).toContainText('1 member says');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Tip (optional)').fill('Lovely shade.');
  await button(page, 'Save rating').click();
  await expect(button(page, 'Save rating')).toBeHidden();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await photoFile());
  await expect(button(page, 'Photo 1')).toBeVisible();

  const visitor = await open(await register(), `places/${cafeId}`);
  await expect(visitor.getByText('Lovely shade.')).toBeVisible();
  await expect(button(visitor, 'Photo 1')).toBeVisible();
  await expect(button(visitor, /^Dogs outside only/)).toContainText('1 member says');
});

test('a saved place opens from Profile while the server is down', async ({
  page,
  cafeId,
  server,
}) => {
  await page.goto(`/app/places/${cafeId}`);
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await page.goto('/app/profile');
  await button(page, new RegExp(`^${NAME}`)).click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();

  await server.stop();
  await button(page, new RegExp(`^${NAME}`)).click();
  await expect(button(page, 'Tower Lane')).toBeVisible();
});

test('wrong information can be reported', async ({ page, cafeId }) => {
  await page.goto(`/app/places/${cafeId}`);
  await button(page, 'Report wrong info').click();
  await page.getByRole('radio', { name: 'Wrong hours' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Thank you. A moderator')).toBeVisible();
});

test('Call and Directions lead to the number, and to the position on foot', async ({
  page,
  context,
  cafeId,
}) => {
  // In place of the dialler and the maps site.
  await page.addInitScript(() => {
    window.open = (url) => (console.info(`opened ${url}`), null);
  });
  const opened: string[] = [];
  page.on('console', (line) => opened.push(...(/^opened (.+)/.exec(line.text())?.slice(1) ?? [])));
  const phone = await context.newCDPSession(page);
  await phone.send('Page.enable');
  phone.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  await page.goto(`/app/places/${cafeId}`);
  await expect(page.getByText(/^From a list imported/)).toBeVisible();

  await button(page, 'Directions').click();
  await button(page, 'Call').click();
  await expect
    .poll(() => opened)
    .toEqual([
      expect.stringContaining('to=64.140000,-21.900000&engine=fossgis_osrm_foot'),
      'tel:+3545550100',
    ]);
});

import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { systemChromium } from '../../../../scripts/lib/chromium';
import { cards, chip } from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';
import { tab } from '../../support/locators';
import { dragMap, expectCentredOn, mapOf, pinsOf } from '../../support/map';
import { openWalkTab } from '../../support/walks';

const PARK_GREEN = { light: '#c6e7b8', dark: '#1b402b' };

// The only tests with WebGL.
test.use({
  launchOptions: { executablePath: systemChromium(), args: [] },
  permissions: ['geolocation'],
  geolocation: { latitude: 52.52, longitude: 13.4 },
});

/** How many pixels have exactly this colour. */
async function pixelsOf(page: Page, colour: string) {
  const { data, info } = await sharp(await page.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const wanted = Number.parseInt(colour.slice(1), 16);
  let count = 0;
  for (let at = 0; at < data.length; at += info.channels)
    count += Number(data.readUIntBE(at, 3) === wanted);
  return count;
}

test('a new server draws its sample map, light and dark, and never under a walk', async ({
  page,
  member: _,
}) => {
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  await page.goto('/app/map');
  await expect(mapOf(page).getByText('Sample map')).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => pixelsOf(page, PARK_GREEN[colorScheme])).toBeGreaterThan(200);
  }

  await dragMap(page, -120);
  await button(page, 'Centre the map again').click();
  await expectCentredOn(page, 'You are here');

  await test.step('a second map, for which MapLibre is already loaded, has its pin too', async () => {
    await pinsOf(page).first().press('Enter');
    await cards(page).click();
    const drawn = page.getByRole('region', { name: /^Map around/ }).locator('[aria-busy=false]');
    await expect(drawn.getByRole('img', { name: /, / })).toBeVisible();
    await button(page, 'Back').click();
  });

  const amenities = mapOf(page).getByRole('img', { name: /^(Bin|Drinking water|Bag dispenser)/ });
  await expect(async () => {
    await button(page, 'Zoom in').click();
    await expect(amenities.first()).toBeAttached({ timeout: 5000 });
  }).toPass();
  await button(page, 'Map key').click();
  await page.getByRole('switch').click();
  await expect(amenities).toHaveCount(0);

  await (await openWalkTab(page)).start();
  await expect(page.getByText('No streets here: this service has no map')).toBeVisible();
  await expect(page.getByText('Sample map')).toBeHidden();
  expect(faults).toEqual([]);
});

test('the pins still change while the browser has taken WebGL away', async ({
  page,
  member: _,
}) => {
  await page.goto('/app/map');
  await mapOf(page)
    .locator('[aria-busy=false] canvas')
    .evaluate(async (canvas: HTMLCanvasElement) => {
      canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext();
      await new Promise((lost) => canvas.addEventListener('webglcontextlost', lost));
    });
  await chip(page, 'Vet').filter({ visible: true }).click();
  await expect(pinsOf(page, /, Café$/)).toHaveCount(0);
  await expect(pinsOf(page, /, Vet$/).first()).toBeAttached();
});

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('streets that were seen are drawn without the server, and others are said to be missing', async ({
    page,
    server,
    member: _,
  }) => {
    await page.goto('/app/discover');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await tab(page, 'Map').click();
    await expect.poll(() => pixelsOf(page, PARK_GREEN.light)).toBeGreaterThan(200);
    await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('map-coverage'));
    await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('packed'));

    await server.stop();
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expect.poll(() => pixelsOf(page, PARK_GREEN.light)).toBeGreaterThan(200);
    for (let step = 0; step < 3; step += 1) await button(page, 'Zoom out').click();
    await expect(page.getByText('Some streets are missing')).toBeVisible();
  });
});

test.describe('with MAP_TILE_URL', () => {
  test.use({ serverSettings: { MAP_TILE_URL: 'https://{s}.tiles.test/{z}/{x}/{y}.png' } });

  test("the operator's own tiles are the ground", async ({ page, member: _ }) => {
    const background = '#d9a441';
    const body = await sharp({ create: { width: 256, height: 256, channels: 3, background } })
      .png()
      .toBuffer();
    await page.route(/^https:\/\/[abc]\.tiles\.test\/\d+\/\d+\/\d+\.png$/, (route) =>
      route.fulfill({
        body,
        contentType: 'image/png',
        headers: { 'access-control-allow-origin': '*' },
      }),
    );
    await page.goto('/app/map');
    await expect.poll(() => pixelsOf(page, background)).toBeGreaterThan(50_000);
  });
});

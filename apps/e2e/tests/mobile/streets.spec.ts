import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { systemChromium } from '../../../../scripts/lib/chromium';
import { button, expect, test } from '../../support/fixtures';
import { dragMap, expectCentredOn, mapOf } from '../../support/map';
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

import { cards, expectText } from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';
import { expectWholeWords, scrollOver, SMALLEST_PHONE, zoomedBy } from '../../support/layout';
import { dragMap, importAround, pinsOf, type Feature } from '../../support/map';

const TOWN = { lat: 49.3, lon: 8.8 };
const CONTACT = { phone: '+49 30 0000000', website: 'https://cup.example' };
const VENUES: Feature[] = [
  [{ amenity: 'cafe', name: 'Corner Cup', opening_hours: '10:00-23:00', ...CONTACT }, [0, 20]],
  [{ amenity: 'veterinary', name: 'Night Clinic', ...CONTACT }, [0, 200]],
];

test.describe('in a town', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: TOWN.lat, longitude: TOWN.lon },
  });

  test('large text on the smallest phone breaks no word', async ({ page, server, member }) => {
    const ids = await importAround(server, member, TOWN, VENUES);
    await page.setViewportSize(zoomedBy(1.4));
    const screens = {
      [`places/${ids['Corner Cup']}`]: 'Wednesday',
      emergency: 'Night Clinic',
      'suggest-place': '0/500',
    };
    for (const [path, shows] of Object.entries(screens)) {
      await page.goto(`/app/${path}`);
      await expectText(page, shows);
      await expectWholeWords(page);
    }

    await test.step('nor in a notice beside its action', async () => {
      await page.route('**/venues/map?*', (route) => route.fulfill({ status: 502 }));
      await page.goto('/app/map');
      await expectText(page, 'The server has a problem.');
      await expectWholeWords(page);
    });
  });

  test('on the smallest phone no note covers the chosen pin', async ({ page, server, member }) => {
    await importAround(server, member, TOWN, VENUES);
    await page.setViewportSize(SMALLEST_PHONE);
    await page.goto('/app/map');
    const pin = pinsOf(page, /^Corner Cup/);
    await expect(pin).toBeVisible();
    await dragMap(page, -40);
    const notes = page.getByText(/^(No streets here|Search this area)/);
    await expect(notes).toHaveCount(2);

    await pin.press('Enter');
    await expect(button(page, 'Directions')).toBeInViewport({ ratio: 1 });
    await expect(notes).toHaveCount(0);
    await expect(button(page, 'Zoom out')).toHaveCount(0);
    await expect(pin).toBeInViewport({ ratio: 0.95 });
  });

  test('with large text an answer leaves the rows in place, and is counted in full view', async ({
    page,
    server,
    member,
  }) => {
    const cafes = [1, 2, 3, 4].map((n): Feature => [
      { amenity: 'cafe', name: `Cup ${n}` },
      [0, 100 * n],
    ]);
    await importAround(server, member, TOWN, cafes);
    await page.setViewportSize(zoomedBy(1.5));
    await page.goto('/app/places-you-know');
    const count = page.getByText(/answered/);
    const { height } = (await count.boundingBox())!;
    await button(page, 'Inside: Cup 1').click();
    await expect(count).toContainText('1 place answered');
    expect(await count.boundingBox()).toMatchObject({ height });
    expect(await count.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  });

  test("a pin's card that is taller than the map keeps Directions in view", async ({
    page,
    server,
    member,
  }) => {
    await importAround(server, member, TOWN, VENUES.slice(0, 1));
    await page.setViewportSize(zoomedBy(1.3));
    await page.goto('/app/map');
    await pinsOf(page, /^Corner Cup/).press('Enter');
    await expect(cards(page)).toBeInViewport();
    await expect(button(page, 'Directions')).toBeInViewport({ ratio: 1 });
  });
});

test("large text leaves a tab's title whole", async ({ page, member: _ }) => {
  await page.setViewportSize(zoomedBy(1.2));
  await page.goto('/app/discover');
  const title = page.getByRole('heading', { name: 'Discover' });
  await expect.poll(() => title.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('with no position, large text leaves the way out within reach', async ({
  page,
  member: _,
}) => {
  await page.context().grantPermissions([]);
  await page.setViewportSize(zoomedBy(1.2));
  for (const [path, message, action] of [
    ['discover', 'Use your location or choose a place', 'Choose where'],
    ['map', 'Enable location, or search', 'Enable location'],
  ] as const) {
    await page.goto(`/app/${path}`);
    await expect(async () => {
      await scrollOver(page.getByText(message).filter({ visible: true }), 1000);
      const { y, height } = (await button(page, action).last().boundingBox())!;
      expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox())!.y);
    }).toPass();
  }
});

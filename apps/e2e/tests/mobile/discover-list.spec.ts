import {
  cards,
  chip,
  expectCards,
  HERE,
  importVenues,
  expectText,
  untilKept,
  type VenueRow,
} from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

test.use({ geolocation: HERE, permissions: ['geolocation'] });
test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

const SEARCH = /\/venues\?/;
const CUP_AND_TABLE: VenueRow[] = [
  ['Near Cup', 'cafe', 100],
  ['Far Table', 'restaurant', 2000],
];

test('a long list mounts only the cards near the screen, and scrolls to its end', async ({
  page,
  server,
}) => {
  await importVenues(
    server,
    Array.from({ length: 70 }, (_, index) => [`Cup ${index + 1}`, 'cafe', 40 * (index + 1)]),
  );
  await page.goto('/');
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(button(page, 'Suggest a missing place')).toBeInViewport({ timeout: 200 });
    await expect(cards(page).last()).toContainText('Cup 70', { timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect.poll(() => cards(page).count()).toBeLessThan(25);
});

test('on a stalled link, the kept venues answer a new filter, and the list says why', async ({
  page,
  server,
}) => {
  await importVenues(server, CUP_AND_TABLE);
  await page.goto('/');
  await untilKept(page, 'areas', 'Near Cup');
  await expectCards(page, ['Near Cup', 'Far Table']);

  await page.route(SEARCH, () => undefined);
  await chip(page, 'Restaurant').click();
  await expectCards(page, ['Far Table']);
  await expectText(page, /^The server is slow to answer\. These places were saved/);
});

test('a server that answers 502 is not called "Offline", and can be tried again', async ({
  page,
  server,
}) => {
  await importVenues(server, CUP_AND_TABLE);
  await page.goto('/');
  await untilKept(page, 'areas', 'Near Cup');

  await page.route(SEARCH, (route) => route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }));
  await chip(page, 'Restaurant').click();
  await expectText(page, /^The server has a problem\. These places were saved/);
  await expectCards(page, ['Far Table']);
  await expect(button(page, 'Try again')).toBeVisible();
});

test('with no kept places, a stalled search shows that it is waiting', async ({ page, server }) => {
  await importVenues(server, CUP_AND_TABLE);
  await page.route(/\/venues\/area/, (route) => route.abort());
  await page.goto('/');
  await expectCards(page, ['Near Cup', 'Far Table']);

  await page.route(SEARCH, () => undefined);
  await chip(page, 'Restaurant').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expectCards(page, []);
});

test('a tap on the tab measures from where the member is now', async ({
  page,
  server,
  context,
}) => {
  await importVenues(server, CUP_AND_TABLE);
  await page.goto('/');
  await expectCards(page, ['Near Cup', 'Far Table']);

  await context.setGeolocation({ ...HERE, latitude: HERE.latitude + 0.018 });
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expectCards(page, ['Far Table', 'Near Cup']);
});

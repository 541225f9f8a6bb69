import {
  cards,
  chip,
  chooseLocation,
  expectCards,
  expectText,
  HERE,
  importNodes,
  importVenues,
  restartOffline,
  searchField,
  untilKept,
} from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

test.use({ geolocation: HERE, permissions: ['geolocation'], timezoneId: 'Europe/Berlin' });
test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test('offline on a cold start, a café that has closed since is closed to filter, card and page', async ({
  page,
  server,
}) => {
  await importVenues(server, [
    ['Daylight', 'cafe', 100, 'Mo-Su 08:00-18:00'],
    ['Grüne Pfote', 'cafe', 400, '24/7'],
  ]);
  const clock = new Date();
  await page.clock.setFixedTime(clock.setUTCHours(12, 0));
  await page.goto('/');
  await untilKept(page, 'areas', 'Daylight');

  await page.clock.setFixedTime(clock.setUTCHours(17, 5));
  await restartOffline(page);
  await expectCards(page, ['Daylight.*Closed', 'Grüne Pfote.*Open']);
  await page.getByRole('searchbox').fill('gruene');
  await expectCards(page, ['Grüne Pfote']);
  await button(page, 'Clear text').click();
  await chip(page, 'Open now').click();
  await expectCards(page, ['Grüne Pfote']);
  await chip(page, 'Open now').click();
  await cards(page).filter({ hasText: 'Daylight' }).click();
  await expect(page.getByRole('heading', { name: 'Daylight' }).first()).toBeVisible();
  await expect(
    page
      .getByText(/^Closed/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('offline, the shelf stands and typed words still become chips', async ({ page, server }) => {
  await importVenues(server, [
    ['Shut Cup', 'cafe', 100, 'off'],
    ['Night Cup', 'cafe', 2200, '24/7'],
    ['Elmwood', 'dog_park', 2000],
  ]);
  await page.goto('/');
  await untilKept(page, 'areas', 'Night Cup');
  await restartOffline(page);
  await expect(page.getByTestId('shelf-card')).toHaveText([/Elmwood/]);
  await searchField(page).fill('open cafe near Elmwood');
  await expectCards(page, ['Night Cup200 m']);
  await expect(button(page, /^Remove /)).toHaveText([/Open now/, /Café/, /Near Elmwood/]);
  await searchField(page).fill('Hundewiese');
  await expectCards(page, ['Elmwood']);
  await expect(button(page, 'Remove Dog park')).toBeVisible();
});

test('the member\'s own "Dogs inside" holds offline, whether sent or not', async ({
  page,
  server,
}) => {
  await importVenues(server, [
    ['Sent Cup', 'cafe', 100],
    ['Queued Cup', 'cafe', 200],
    ['Vague Cup', 'cafe', 300],
  ]);
  async function confirm(name: string) {
    await cards(page).filter({ hasText: name }).click();
    await button(page, `Inside: ${name}`).click();
    await button(page, 'Back').click();
  }
  await page.goto('/');
  await untilKept(page, 'areas', 'Sent Cup');
  await confirm('Sent Cup');
  await untilKept(page, 'venues', '"dogPolicy":"inside"');

  await restartOffline(page);
  await confirm('Queued Cup');
  await chip(page, 'Dogs inside').click();
  await expectCards(page, ['Sent Cup.*Dogs inside', 'Queued Cup.*Dogs inside']);
});

test('a venue whose page says that it is gone leaves the list, also offline', async ({
  page,
  server,
}) => {
  const cafe = { amenity: 'cafe', opening_hours: '24/7' };
  const old = { ...cafe, north: 100, name: 'Old Cup' };
  const lasting = { ...cafe, north: 200, name: 'Night Cup' };
  await importNodes(server, [old, lasting]);
  await page.goto('/');
  await untilKept(page, 'areas', 'Old Cup');
  await cards(page).first().click();
  await expect(page).toHaveURL(/places/);

  await importNodes(server, [{ ...old, disused: 'yes' }, lasting]);
  await page.reload();
  await untilKept(page, 'venues', '"status":"retired"');
  await restartOffline(page);
  await expectCards(page, ['Night Cup']);
});

test('a look at three other cities leaves the home area on the device', async ({
  page,
  server,
}) => {
  await importVenues(server, [['Edge Cup', 'cafe', 2950]]);
  await page.goto('/');
  await untilKept(page, 'areas', 'Edge Cup');
  const zones = {
    'San Francisco': 'America/Los_Angeles',
    London: 'Europe/London',
    Tokyo: 'Asia/Tokyo',
  };
  for (const [city, timeZone] of Object.entries(zones)) {
    await button(page, /^Near /).click();
    await chooseLocation(page, city);
    await untilKept(page, 'areas', timeZone);
  }
  await restartOffline(page);
  await button(page, 'Near Tokyo').click();
  await button(page, 'Use my location').click();
  await expectCards(page, ['Edge Cup']);
  await expectText(page, /complete within [\d.]+ km/);
});

test('offline in a city that is not kept, one tap leads back to the area that is', async ({
  page,
  server,
}) => {
  await importVenues(server, [['Home Cup', 'cafe', 100]]);
  await page.goto('/');
  await untilKept(page, 'areas', 'Home Cup');
  await page.route(/\/venues\b/, (route) => route.abort());
  await button(page, 'Near you').click();
  await chooseLocation(page, 'Tokyo');
  await expectText(page, 'No places around here are saved on this device.');
  await button(page, 'Near you').click();
  await expectCards(page, ['Home Cup']);
});

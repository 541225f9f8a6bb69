import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import type { Page } from '@playwright/test';
import {
  cards,
  chip,
  chooseLocation,
  expectCards,
  expectText,
  HERE,
  importNodes,
  importVenues,
  searchField,
  type VenueRow,
} from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';
import { tab } from '../../support/locators';

test.use({ geolocation: HERE, permissions: ['geolocation'], timezoneId: 'Europe/Berlin' });

async function chooseDistance(page: Page, distance: string) {
  await button(page, /^Within /).click();
  await page.getByRole('radio', { name: distance, exact: true }).click();
}

test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test('acceptance check 2: Café, 1 km and open now list only open cafés, nearest first', async ({
  page,
  server,
}) => {
  await importVenues(server, [
    ['Second Cup', 'cafe', 700, '24/7'],
    ['First Cup', 'cafe', 200, '24/7'],
    ['Shut Cup', 'cafe', 100, 'off'],
    ['Vague Cup', 'cafe', 150],
    ['Far Cup', 'cafe', 1400, '24/7'],
    ['Zinc Table', 'restaurant', 50, '24/7'],
  ]);
  await page.goto('/');
  await expect(cards(page)).toHaveCount(6);
  await chip(page, 'Café').click();
  await chooseDistance(page, '1 km');
  await chip(page, 'Open now').click();
  await expectCards(page, ['First Cup', 'Second Cup']);

  await page.reload();
  await expectCards(page, ['First Cup', 'Second Cup']);
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(6);
});

test('a slip is forgiven, and an empty list offers its ways out', async ({ page, server }) => {
  await importVenues(server, [
    ['Beckmann Grooming', 'groomer', 300],
    ['Birch Meadow', 'dog_park', 8000],
  ]);
  await page.goto('/');
  await page.getByRole('searchbox').fill('bekmann');
  await expect(page.getByText('These are close matches')).toBeVisible();
  await page.getByRole('searchbox').fill('dog park');
  await expect(
    page.getByText('No pet-friendly places found here — widen the distance.'),
  ).toBeVisible();
  await button(page, '1 within 10 km').click();
  await expectCards(page, ['Birch Meadow']);
});

test('a town with no venues gets advice, and the nearest covered city', async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'No pet-friendly places found here — widen the distance.');
  await expectText(page, 'ask whoever runs this app to import your town');
  await expect(button(page, 'Suggest a missing place')).toBeVisible();
  await expect(button(page, 'Search in your maps app')).toBeVisible();
  await button(page, /^Look in /).click();
  await expect(cards(page).first()).toContainText('Sample');
});

test('a text with no match gets advice, and can be suggested under that name', async ({
  page,
  server,
}) => {
  await importVenues(server, [['Near Cup', 'cafe', 100]]);
  await page.goto('/');
  await searchField(page).fill('Zyxxo');
  await expectText(page, 'Nothing matches “Zyxxo”');
  await expectText(page, 'Check the spelling');
  await button(page, 'Suggest a missing place').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Zyxxo');
});

test('an exact name further off beats a near miss', async ({ page, server }) => {
  await importVenues(server, [
    ['Valero', 'restaurant', 100],
    ['Valera', 'vet', 14_000],
  ]);
  await page.goto('/');
  await searchField(page).fill('Valera');
  await expectCards(page, ['Valera14 km']);
});

test('Discover opens on the dog, and a size limit is never a welcome', async ({
  page,
  server,
  member,
}) => {
  await importVenues(server, [
    ['Vague Cup', 'cafe', 50],
    ['Lap Cup', 'cafe', 100, '', 'yes'],
    ['Roomy Cup', 'cafe', 200, '', 'yes'],
    ['Elm Green', 'park', 900],
    ['Birch Meadow', 'dog_park', 5000],
  ]);
  const { venues } = await member.call(venueSearchEndpoints.search, {
    query: { lat: HERE.latitude, lon: HERE.longitude, q: 'Lap Cup' },
  });
  await member.call(venueEndpoints.setFact, {
    params: { id: venues[0]!.id, fact: 'sizeLimit' },
    body: { value: 'small' },
  });
  await member.call(dogEndpoints.update, { params: member.dog, body: { size: 'large' } });
  await page.goto('/');
  const shelf = page.getByTestId('shelf-card');
  await expect(page.getByRole('heading', { name: 'Good for Rex' })).toBeVisible();
  await expect(shelf).toHaveText([/Birch Meadow/, /Elm Green/, /Roomy Cup/]);
  await expectCards(page, ['Vague', 'Lap Cup.*Small dogs only, so not for Rex', 'Roomy', 'Elm']);
  await expect(cards(page).nth(1)).not.toContainText('Dogs welcome');

  await chip(page, 'Fits Rex').click();
  await expectCards(page, ['Vague', 'Roomy', 'Elm']);
  await chip(page, 'Café').click();
  await expect(shelf).toHaveCount(0);
});

test('cards tell venues apart, and a hint never counts as confirmed', async ({ page, server }) => {
  const branch = { amenity: 'cafe', name: 'Beanery', brand: 'Beanery' };
  await importNodes(server, [
    {
      north: 100,
      amenity: 'pub',
      name: 'Anchor',
      outdoor_seating: 'yes',
      'addr:street': 'Elm Street',
      'addr:housenumber': 4,
    },
    { north: 200, ...branch },
    { north: 300, leisure: 'dog_park', name: 'Birch Meadow', barrier: 'fence', dog: 'unleashed' },
    ...[4000, 5000, 6000].map((north) => ({ north, ...branch, dog: 'yes' })),
  ]);
  await page.goto('/');
  await expectCards(page, [
    'Anchor100 mPub or bar · Elm Street 4.*not confirmed.*Has outdoor seating',
    'Beanery.*not confirmed.*3 other branches welcome dogs',
    'Birch Meadow.*Dog park.*No posted hours.*Off-leash.*Fenced',
  ]);
  await expect(page.getByText('Not rated')).toHaveCount(0);
  await chip(page, 'Dogs confirmed').click();
  await expectCards(page, ['Birch Meadow']);
  await button(page, 'Clear filters').click();

  await button(page, 'All filters').click();
  await chip(page.getByRole('dialog'), 'Outdoor seating').click();
  await button(page, 'Show 1 place').click();
  await expectCards(page, ['Anchor']);
});

test('the controls take a fifth of the screen at most, with the filters and Clear in view', async ({
  page,
  server,
}) => {
  await importVenues(server, [['Fireside', 'cafe', 300, '24/7', 'inside']]);
  await page.goto('/');
  for (const name of ['Café', 'Open now', 'Dogs inside']) await chip(page, name).click();
  const controls = page.getByTestId('search-controls');
  await expect(controls.getByRole('status')).toHaveText('1 place · Café, Open now, Dogs inside');
  await expect(button(page, 'Clear filters')).toBeInViewport({ ratio: 1 });
  expect((await controls.boundingBox())!.height).toBeLessThanOrEqual(844 / 5);
});

test('typed words become chips that can be removed, and a name stays a name', async ({
  page,
  server,
}) => {
  await importVenues(server, [
    ['Shut Cup', 'cafe', 100, 'off'],
    ['Night Cup', 'cafe', 200, '24/7'],
    ['Open House', 'restaurant', 300, 'off'],
    ['Dr. Sommer', 'vet', 400],
  ]);
  await page.goto('/');
  await searchField(page).fill('open cafe');
  await expectCards(page, ['Night Cup']);
  await expect(button(page, 'Remove Café')).toBeInViewport();
  await button(page, 'Remove Open now').click();
  await expect(searchField(page)).toHaveValue('cafe');
  await expectCards(page, ['Shut Cup', 'Night Cup']);

  await searchField(page).fill('Open House');
  await expectCards(page, ['Open House']);
  await expect(button(page, /^Remove /)).toHaveCount(0);
  await searchField(page).fill('Tierarzt');
  await expectCards(page, ['Dr. Sommer']);
  await expect(button(page, 'Remove Vet')).toBeVisible();
});

test('a station sets the position: typed after "near", suggested, or chosen', async ({
  page,
  server,
}) => {
  await importNodes(server, [
    { north: 100, amenity: 'cafe', name: 'Home Cup' },
    { north: 8200, amenity: 'cafe', name: 'Platform Cup' },
    { north: 8000, railway: 'station', name: 'Lindentor' },
  ]);
  await page.goto('/');
  await searchField(page).fill('cafe near Lindentor');
  await expectCards(page, ['Platform Cup200 m']);
  await button(page, 'Remove Near Lindentor').click();
  await expectCards(page, ['Home Cup']);

  await searchField(page).fill('cafe lindent');
  await button(page, /^Lindentor, Station/).click();
  await expect(searchField(page)).toHaveValue('cafe');
  await expectCards(page, ['Platform Cup200 m']);
  await button(page, 'Near Lindentor').click();
  await button(page, 'Use my location').click();
  await expectCards(page, ['Home Cup']);

  await button(page, 'Near you').click();
  await chooseLocation(page, 'Lindentor');
  await expectCards(page, ['Platform Cup200 m']);
});

test('choosing where to look takes the place of a typed location', async ({ page, server }) => {
  await importVenues(server, [
    ['Home Cup', 'cafe', 100],
    ['Elmwood', 'park', 8000],
    ['Gate Cup', 'cafe', 8100],
  ]);
  await page.goto('/');
  await searchField(page).fill('cafe near Elmwood');
  await expectCards(page, ['Gate Cup']);
  await button(page, 'Near Elmwood').click();
  await button(page, 'Use my location').click();
  await expectCards(page, ['Home Cup']);
  await expect(searchField(page)).toHaveValue('cafe');
});

test('the list and the map share their text, filters and count', async ({ page, server }) => {
  await importVenues(server, [
    ...Array.from({ length: 70 }, (_, index): VenueRow => [
      `Cup ${index}`,
      'cafe',
      40 * index,
      index % 2 ? '24/7' : 'off',
    ]),
    ['Zinc Table', 'restaurant', 50, '24/7'],
  ]);
  const summary = page.getByRole('status').filter({ hasText: /\d places/ });
  await page.goto('/');
  await searchField(page).fill('cafe');
  await expect(summary).toHaveText('70 places · Café');
  await tab(page, 'Map').click();
  await expect(searchField(page)).toHaveValue('cafe');
  await chip(page, 'Open now').click();
  await expect(summary).toHaveText('35 places · Café, Open now');
  await tab(page, 'Discover').click();
  await expect(summary).toHaveText('35 places · Café, Open now');
  await expect(cards(page).first()).toContainText('Cup 1');
});

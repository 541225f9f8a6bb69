import type { Page } from '@playwright/test';
import { cards, chip, expectCards, HERE, importPlaces } from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

test.use({ geolocation: HERE, permissions: ['geolocation'], timezoneId: 'Europe/Berlin' });

async function chooseDistance(page: Page, distance: string) {
  await button(page, /^Within /).click();
  await page.getByRole('radio', { name: distance, exact: true }).click();
}

async function chooseTime(page: Page, weekday: string, time: string) {
  await button(page, 'Now').click();
  await page
    .getByRole('radio', { name: new RegExp(`^${weekday} `) })
    .first()
    .click();
  await page.getByLabel('Time at the place').selectOption({ label: time });
  await button(page, 'Show places open then').click();
}

test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test('acceptance check 2: Café, 1 km and open now list only open cafés, nearest first', async ({
  page,
  server,
}) => {
  await importPlaces(server, [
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
  await importPlaces(server, [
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

test('someone far from any place is offered the nearest covered city', async ({ page }) => {
  await page.goto('/');
  await button(page, /^Look in /).click();
  await expect(cards(page).first()).toContainText('Sample');
});

test('a rainy Sunday: a café where dogs may sit inside', async ({ page, server }) => {
  await importPlaces(server, [
    ['Terrace', 'cafe', 100, '24/7', 'outside'],
    ['Weekdays', 'cafe', 200, 'Mo-Fr 08:00-18:00', 'inside'],
    ['Fireside', 'cafe', 300, 'Su 10:00-17:00', 'inside'],
  ]);
  await page.goto('/');
  await chip(page, 'Café').click();
  await chip(page, 'Dogs inside').click();
  await chooseTime(page, 'Sun', '14:00');
  await expectCards(page, ['Fireside']);
  await cards(page).click();
  await expect(page.getByRole('heading', { name: 'Fireside' }).first()).toBeVisible();
});

test('a vet at 23:30, by a tap or by typing, also offline', async ({ page, server, context }) => {
  await importPlaces(server, [
    ['Day Practice', 'vet', 300, 'Mo-Su 09:00-18:00'],
    ['Village Vet', 'vet', 2000],
    ['Night Clinic', 'vet', 14_000, '24/7'],
  ]);
  const night = new Date();
  night.setUTCHours(22, 30);
  await page.clock.install({ time: night });
  await page.goto('/');
  await page.getByRole('searchbox').fill('emergency vet');
  await expectCards(page, ['Night Clinic', 'Village Vet', 'Day Practice']);
  await button(page, 'Clear text').click();

  await context.setOffline(true);
  await button(page, 'Emergency vet').click();
  await expectCards(page, ['Night Clinic', 'Village Vet', 'Day Practice']);
  await expect(button(page, 'Call Night Clinic')).toBeVisible();
});

test('next Saturday in another city', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Near you').click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('Tokyo');
  await button(page, /^Tokyo, .*JP$/)
    .first()
    .click();
  await chooseTime(page, 'Sat', '11:00');
  await expect(button(page, 'Near Tokyo')).toBeVisible();
  await expect(chip(page, 'Open then')).toBeChecked();
  await expect(cards(page).first()).toContainText('Open');
  await expect(cards(page).filter({ hasText: 'Closed' })).toHaveCount(0);
});

test('offline on a cold start, a café that has closed since is closed to filter, card and page', async ({
  page,
  server,
}) => {
  await importPlaces(server, [
    ['Daylight', 'cafe', 100, 'Mo-Su 08:00-18:00'],
    ['Grüne Pfote', 'cafe', 400, '24/7'],
  ]);
  const clock = new Date();
  await page.clock.setFixedTime(clock.setUTCHours(12, 0));
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('venue-areas')?.includes('Daylight'));

  await page.route(/\/(venues|me)\b/, (route) => route.abort());
  await page.clock.setFixedTime(clock.setUTCHours(17, 5));
  await page.reload();
  await expect(page.getByText(/^Offline\. These places were saved/)).toBeVisible();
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

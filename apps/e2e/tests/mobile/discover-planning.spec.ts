import { instantAt, localTimeAt } from '@pet-friends/core/zoned-time';
import {
  cards,
  chip,
  chooseLocation,
  chooseTime,
  expectCards,
  expectText,
  HERE,
  importVenues,
} from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

test.use({ geolocation: HERE, permissions: ['geolocation'], timezoneId: 'Europe/Berlin' });
test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test('a rainy Sunday: a café where dogs may sit inside', async ({ page, server }) => {
  await importVenues(server, [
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

test('next Saturday in another city', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Near you').click();
  await chooseLocation(page, 'Tokyo');
  await chooseTime(page, 'Sat', '11:00');
  await expect(button(page, 'Near Tokyo')).toBeVisible();
  await expect(chip(page, 'Open then')).toBeChecked();
  await expect(cards(page).first()).toContainText('Open');
  await expect(cards(page).filter({ hasText: 'Closed' })).toHaveCount(0);
});

test('parks that post no hours are found for Sunday at 11:00', async ({ page, server }) => {
  await importVenues(server, [
    ['Weekday Garden', 'park', 100, 'Mo-Fr 08:00-18:00'],
    ['Elm Green', 'park', 200],
    ['Birch Meadow', 'dog_park', 300],
  ]);
  await page.goto('/');
  await chip(page, 'Park').click();
  await chooseTime(page, 'Sun', '11:00');
  await expectCards(page, ['Elm Green.*No posted hours', 'Birch Meadow.*No posted hours']);
});

test('a plan that has passed ends, with the filter that it set', async ({ page, server }) => {
  await importVenues(server, [
    ['Night Cup', 'cafe', 100, '24/7'],
    ['Shut Cup', 'cafe', 200, 'off'],
  ]);
  const { day } = localTimeAt(Date.now(), 'Europe/Berlin');
  const at = (hour: number) => instantAt({ day, minute: hour * 60 }, 'Europe/Berlin');
  await page.clock.setSystemTime(at(12));
  await page.goto('/');
  await chooseTime(page, 'Today', '17:30');
  await expectCards(page, ['Night Cup']);

  await page.clock.setSystemTime(at(22.5));
  await page.reload();
  await expectCards(page, ['Night Cup', 'Shut Cup.*Closed']);
  await expect(chip(page, 'Open now')).not.toBeChecked();
  await button(page, 'Now').click();
  await expect(page.getByLabel('Time at the place').getByRole('option')).toHaveText([
    '23:00',
    '23:30',
  ]);
});

test('a plan in another city is readable at 320 points, beside Emergency vet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await button(page, 'Near you').click();
  await chooseLocation(page, 'Helsinki');
  await chooseTime(page, 'Wed', '11:00');
  for (const largeText of [
    '',
    '[data-testid=search-controls] [dir] { font-size: 30px !important; line-height: 40px !important }',
  ]) {
    if (largeText) await page.addStyleTag({ content: largeText });
    for (const name of ['Near Helsinki', /^Wed.* 11:00$/, 'Emergency vet']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      const { width, height } = (await button(page, name).boundingBox())!;
      expect(width).toBeGreaterThan(height);
    }
  }
});

test('the chosen city stays when "Use my location" fails', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/');
  await button(page, 'Choose where').first().click();
  await chooseLocation(page, 'Tokyo');
  await button(page, 'Near Tokyo').click();
  await button(page, 'Use my location').click();
  await expectText(page, 'Your location is not available');
  await expect(button(page, 'Near Tokyo')).toBeVisible();
  await expect(cards(page).first()).toContainText('Sample');
});

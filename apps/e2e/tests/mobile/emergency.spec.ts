import {
  chooseLocation,
  expectCards,
  expectText,
  HERE,
  importNodes,
  importVenues,
  untilKept,
} from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

test.use({ geolocation: HERE, permissions: ['geolocation'], timezoneId: 'Europe/Berlin' });
test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test('a vet at 23:30, by a tap or by typing, also offline', async ({ page, server, context }) => {
  await importVenues(server, [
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

  await untilKept(page, 'venues', 'Night Clinic');
  await context.setOffline(true);
  await button(page, 'Emergency vet').click();
  await expectCards(page, ['Night Clinic', 'Village Vet', 'Day Practice']);
  await expect(button(page, 'Call Night Clinic')).toBeVisible();
});

test('the list names where it measures from, follows the chosen place, and can be moved', async ({
  page,
  server,
}) => {
  await importNodes(server, [
    { north: 190, amenity: 'veterinary', name: 'Home Practice' },
    { lat: 47.8, lon: 13.045, amenity: 'veterinary', name: 'Alpine Practice' },
  ]);
  await page.goto('/');
  await button(page, 'Near you').click();
  await chooseLocation(page, 'Salzburg');
  await button(page, 'Emergency vet').click();
  await expectText(page, 'Measured from Salzburg');
  await expectCards(page, ['Alpine Practice']);

  await button(page, 'Use my location').click();
  await expectCards(page, ['Home Practice190 m']);
  await button(page, /^Measured from where you are/).click();
  await chooseLocation(page, 'Salzburg');
  await expectCards(page, ['Alpine Practice']);
});

test('a vet without a number says so, offers its website, and follows those that have one', async ({
  page,
  server,
}) => {
  const vet = { amenity: 'veterinary', opening_hours: '24/7' };
  await importNodes(server, [
    { ...vet, north: 100, name: 'Silent Clinic', website: 'https://silent.example' },
    { ...vet, north: 900, name: 'Night Clinic', phone: '+49 30 0000000' },
    { ...vet, north: 50, name: 'Shut Practice', phone: '+49 30 0000001', opening_hours: 'off' },
  ]);
  await page.goto('/app/emergency');
  await expectCards(page, ['Night Clinic', 'Silent Clinic', 'Shut Practice']);
  await expect(page.getByText('No phone number known')).toHaveCount(1);
  await expect(button(page, 'Website of Silent Clinic')).toBeVisible();
});

test.describe('with no vet known', () => {
  test.use({ serverSettings: { EMERGENCY_PHONE: '+49 30 0000009' } });

  test("it offers the operator's number and the maps app", async ({ page }) => {
    await page.addInitScript('window.open = (url) => { window.opened = url; }');
    await page.goto('/app/emergency');
    await expectText(page, 'We know of no vet within 50 km');
    await expect(button(page, 'Call +49 30 0000009')).toBeVisible();
    await button(page, 'Find a vet in your maps app').click();
    await expect.poll(() => page.evaluate('window.opened')).toMatch(/emergency(%20|\+)vet/);
  });
});

import { chooseLocation, expectText, HERE } from '../../support/discover';
import { button, expect, test } from '../../support/fixtures';

const VENUE_CALLS = /\/venues[/?]/;

test.beforeEach(({ member }) => expect(member.token).toBeTruthy());

test.describe('with nothing kept on the device', () => {
  test.use({ geolocation: HERE, permissions: ['geolocation'] });

  test('a 502 is put down to the server, and each screen can try again', async ({ page }) => {
    await page.route(VENUE_CALLS, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
    for (const path of ['discover', 'map', 'places/v_1', 'places-you-know', 'emergency']) {
      await page.goto(`/app/${path}`);
      await expectText(page, 'The server has a problem.');
      await expect(button(page, 'Try again')).toBeEnabled();
    }
  });

  test('each screen says that it waits for a server that hangs', async ({ page }) => {
    await page.route(VENUE_CALLS, () => undefined);
    for (const path of ['map', 'emergency']) {
      await page.goto(`/app/${path}`);
      await expectText(page, 'The server is slow to answer.');
    }
    for (const path of ['discover', 'places/v_1']) {
      await page.goto(`/app/${path}`);
      await expectText(page, 'This is taking longer than usual.');
    }
  });
});

for (const [path, shows] of [
  ['places-you-know', 'None answered yet'],
  ['suggest-place', 'Move the map'],
] as const) {
  test(`with no position, ${path} lets one be chosen there`, async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto(`/app/${path}`);
    await button(page, 'Choose where').click();
    await chooseLocation(page, 'Berlin');
    await expectText(page, shows);
  });
}

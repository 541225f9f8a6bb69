import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from '../../support/fixtures';
import type { Member } from '../../support/members';
import { submitSignIn } from '../../support/privacy';
import { openWalkTab, setPageHidden } from '../../support/walks';

const savedWalks = async (member: Member) =>
  (await member.call(walkEndpoints.list, { query: {} })).walks;

test('acceptance check 8: 20 minutes of a 30-minute goal are saved and show 67%', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await expect(walk.button('Daily goal, 30 min · 2 km')).toBeVisible();
  await walk.start();
  await walk.stroll(20);
  await walk.shows('20:00', '1.50');
  await walk.finish();

  await expect(page.getByRole('progressbar', { name: 'Today’s goal' })).toContainText('67%');
  await expect
    .poll(() => savedWalks(member))
    .toMatchObject([{ durationSec: 1200, distanceM: 1500, dogIds: [member.dog.id] }]);
  await walk.button(/20 min · 1\.50 km/).click();
  await expect(page.getByRole('img', { name: 'End of the walk' })).toBeVisible();
});

test('acceptance check 9: a walk of 30 seconds is discarded with a toast', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.wait(30_000);
  await walk.shows('0:30', '0.00');
  // The second tap falls where the Feed tab is about to be.
  await walk.button('Finish').dblclick({ delay: 40 });

  await expect(page.getByText('Walk discarded: it was under a minute.')).toBeVisible();
  await expect(page.getByText('Your finished walks appear here')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/walk$/);
  expect(await savedWalks(member)).toEqual([]);
});

test('killed 12 minutes and 900 m in, the walk is kept, and Resume and Finish are offered', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(12);
  // A killed app gets no farewell, so what it stores while unloading is put back.
  const atTheKill = await page.evaluate(() => localStorage.getItem('live-walk')!);
  await page.goto('/health');
  await page.evaluate((stored) => localStorage.setItem('live-walk', stored), atTheKill);
  await walk.move(25);
  await page.goto('/');

  await expect(page.getByText('The app was closed during this walk')).toBeVisible();
  await walk.shows('12:00', '0.90');
  await expect(walk.button('Finish')).toBeVisible();
  await walk.button('Resume').click();
  await walk.fixArrives();
  await walk.stroll(4);
  await walk.finish();
  await expect
    .poll(() => savedWalks(member))
    .toMatchObject([{ durationSec: 960, distanceM: 1200 }]);
});

test('neither a pause nor time in the background counts', async ({ page, member }) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(2);
  await walk.button('Pause').click();
  await expect(walk.button('Resume')).toBeVisible();
  await walk.move(10);
  await walk.button('Resume').click();
  await walk.fixArrives();
  await walk.stroll(2);

  await setPageHidden(page, true);
  await walk.move(10);
  await setPageHidden(page, false);
  await expect(
    page.getByText('The walk was paused while the app was in the background.'),
  ).toBeVisible();
  await walk.shows('4:00', '0.30');
  await walk.finish();
  await expect.poll(() => savedWalks(member)).toMatchObject([{ durationSec: 240, distanceM: 300 }]);
});

test('a walk left on for 4 hours is finished at its last point, and the member is told', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(4);
  await walk.wait(4 * HOUR_MS);
  await expect(walk.button('Dismiss')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('still on after 4 hours').first()).toBeVisible();
  await expect.poll(() => savedWalks(member)).toMatchObject([{ durationSec: 240 }]);
});

test('an offline walk counts at once and is sent later, also if its dog was deleted', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await page.route('**/walks/*', (route) => route.abort());
  await walk.start();
  await page.context().setOffline(true);
  await walk.stroll(6);
  await walk.finish();
  await expect(page.getByRole('progressbar', { name: 'Today’s goal' })).toContainText('20%');
  await expect(walk.button(/6 min.*Waiting to be sent/)).toBeVisible();

  await member.call(dogEndpoints.remove, { params: { id: member.dog.id } });
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect.poll(() => savedWalks(member)).toMatchObject([{ durationSec: 360, dogIds: [] }]);
  await expect(walk.button(/Waiting to be sent/)).toBeHidden();
  await expect(walk.button(/6 min · 0\.45 km/)).toHaveCount(1);
});

test('a refused walk stays on the device, and can be sent again', async ({ page, member }) => {
  const walk = await openWalkTab(page);
  const json = { error: { code: 'too_large', message: 'This request is too large.' } };
  await page.route('**/walks/*', (route) => route.fulfill({ status: 413, json }), { times: 1 });
  await walk.start();
  await walk.stroll(2);
  await walk.finish();
  await expect(walk.button(/Not sent/)).toBeVisible();

  await page.reload();
  await walk.button(/Not sent/).click();
  await expect(page.getByText('This request is too large.')).toBeVisible();
  await walk.button('Try again').click();
  await expect.poll(() => savedWalks(member)).toHaveLength(1);
});

test('a goal out of bounds is refused beside its field, and a decimal comma is taken', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await walk.button(/^Daily goal/).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0');
  await page.getByRole('textbox', { name: 'Kilometres' }).fill('3,5');
  await walk.button('Save').click();
  await expect(page.getByText('Use whole minutes, from 1 to 600.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await walk.button('Save').click();
  await expect(walk.button('Daily goal, 45 min · 3.5 km')).toBeVisible();
  expect(await member.call(walkEndpoints.readGoal)).toEqual({ dailyMinutes: 45, dailyKm: 3.5 });
});

test('signing out during a walk warns first, and then discards the walk', async ({
  page,
  member,
}) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(2);
  await walk.button('Back').click();
  await walk.button('Profile').click();
  await walk.button('Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/A walk .*Signing out discards/);
  await walk.button('Cancel').click();
  await walk.stroll(2);

  await walk.button('Sign out').click();
  await walk.button('Discard and sign out').click();
  await submitSignIn(page, member.email);
  await page.getByRole('tab', { name: 'Walk' }).click();
  await expect(walk.button('Start walk')).toBeVisible();
  await expect(page.getByText('Your finished walks appear here')).toBeVisible();
});

test('a walk can be discarded when it is finished, or deleted later', async ({ page, member }) => {
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(4);
  await walk.button('Finish').click();
  await walk.button('Discard walk').click();
  await expect(page.getByText('Walk discarded.')).toBeVisible();

  await walk.start();
  await walk.stroll(2);
  await walk.finish();
  await expect.poll(() => savedWalks(member)).toMatchObject([{ durationSec: 120 }]);
  await walk.button(/2 min · 0\.15 km/).click();
  await walk.button('Delete walk').click();
  await walk.button('Delete').click();
  await expect(page.getByText('Your finished walks appear here')).toBeVisible();
  await expect.poll(() => savedWalks(member)).toEqual([]);
});

test('a walk keeps the screen awake, and says when its location is only approximate', async ({
  page,
  member: _,
}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      document.body.dataset.awake = 'yes';
      return { release: async () => void (document.body.dataset.awake = 'no') } as WakeLockSentinel;
    };
  });
  const walk = await openWalkTab(page);
  await walk.start();
  await expect(page.getByText('recorded only while it is open')).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'yes');

  await page.context().setGeolocation({ latitude: 52.5, longitude: 13.4, accuracy: 3000 });
  await expect(page.getByText('Switch on precise location')).toBeVisible();
  await walk.button('Pause').click();
  await expect(page.locator('body')).toHaveAttribute('data-awake', 'no');
});

test('while the history fails to load, no figure for today is shown', async ({
  page,
  member: _,
}) => {
  await page.route(
    (url) => url.pathname === '/walks',
    (route) => route.abort(),
  );
  await page.goto('/app/walk');
  await expect(page.getByText('We cannot reach the server').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Today’s goal' })).toBeHidden();
});

test('a browser that never admits the permission, as Safari, records a route', async ({
  page,
  member: _member,
}) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
  });
  const walk = await openWalkTab(page);
  await walk.start();
  await walk.stroll(4);
  await walk.shows('4:00', '0.30');
});

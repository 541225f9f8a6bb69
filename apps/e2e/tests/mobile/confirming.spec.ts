import { venueEndpoints } from '@pet-friends/contracts/venues';
import { MINUTE_MS } from '@pet-friends/core/time';
import { button, expect, test } from '../../support/fixtures';
import { catchOpenedLinks, importAround, type Feature } from '../../support/map';
import type { Member } from '../../support/members';
import { openWalkTab, setPageHidden } from '../../support/walks';

const GATE = { lat: 52.52, lon: 13.4 };

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: GATE.lat, longitude: GATE.lon },
});

const cafe = (name: string, north: number): Feature => [{ amenity: 'cafe', name }, [0, north]];
const policyOf = (member: Member, id = '') =>
  expect.poll(
    async () => (await member.call(venueEndpoints.read, { params: { id }, query: {} })).dogPolicy,
  );

test('one tap confirms, with Undo: on the page, and on coming back from Directions', async ({
  page,
  server,
  member,
}) => {
  const ids = await importAround(server, member, GATE, [
    cafe('Corner Cup', 150),
    [{ leisure: 'park', name: 'Long Meadow' }, [-100, 200], [100, 200], [100, 1200], [-100, 1200]],
  ]);
  const opened = await catchOpenedLinks(page);
  await page.goto(`/app/places/${ids['Corner Cup']}`);
  await button(page, 'Inside: Corner Cup').click();
  await policyOf(member, ids['Corner Cup']).toBe('inside');
  await button(page, 'Undo').click();
  await policyOf(member, ids['Corner Cup']).toBe('unknown');

  await page.getByRole('region', { name: 'Nearby' }).getByText('Long Meadow').click();
  await expect(page.getByText('20 ha').filter({ visible: true }).first()).toBeVisible();
  await button(page, 'Directions').click();
  // The park's southern edge, 200 m north, and not its middle.
  await expect.poll(() => opened).toEqual([expect.stringMatching(/to=52\.52(17|18)\d+,13\.400/)]);
  const question = page.getByRole('dialog', { name: 'Been to Long Meadow?' });
  await expect(question).toBeHidden();
  await setPageHidden(page, true);
  await setPageHidden(page, false);
  await question.getByRole('button', { name: /^Dogs welcome/ }).click();
  await policyOf(member, ids['Long Meadow']).toBe('welcome');

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Corner Cup' })).toBeVisible();
});

test('a walk that stopped at a café asks about it, and about none that it passed', async ({
  page,
  server,
  member,
}) => {
  const ids = await importAround(server, member, GATE, [
    cafe('Passed By', 150),
    cafe('Sat Down', 310),
  ]);
  const walk = await openWalkTab(page);
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Sat Down'));
  await walk.start();
  await walk.stroll(4);
  await walk.wait(15 * MINUTE_MS);
  await walk.finish();

  await expect(page.getByRole('dialog', { name: 'Did you stop at Sat Down?' })).toBeVisible();
  await button(page, 'Outside only: Sat Down').click();
  await policyOf(member, ids['Sat Down']).toBe('outside');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('"Places you know" takes one tap a place, and no row moves', async ({
  page,
  server,
  member,
}) => {
  const names = Array.from({ length: 20 }, (_, n) => `Kettle ${n}`);
  const ids = await importAround(server, member, GATE, [
    [{ amenity: 'cafe', name: 'Known Already', dog: 'yes' }, [0, 10]],
    ...names.map((name, n) => cafe(name, 50 * (n + 1))),
  ]);
  await page.goto('/app/places-you-know');
  for (const name of names) await button(page, `Inside: ${name}`).click();
  await expect(page.getByText('20 places answered')).toBeVisible();
  await policyOf(member, ids['Kettle 19']).toBe('inside');
  await expect(page.getByTestId('known-place')).toHaveText(
    names.map((name) => new RegExp(`^${name}`)),
  );

  await button(page, 'Undo: Kettle 19').click();
  await policyOf(member, ids['Kettle 19']).toBe('unknown');
});

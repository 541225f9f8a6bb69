import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { test } from '../../support/feed';
import { button, expect, field } from '../../support/fixtures';
import { CENTRE, importPlaces } from '../../support/places';

test.use({ locale: 'en-GB' });

test('a suggestion is added with its week in view, and being beaten to one is said', async ({
  join,
  server,
}) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  await importPlaces(server, ben);
  const suggest = (name: string, lat: number, lon: number) =>
    ben.call(reportEndpoints.suggestVenue, { body: { name, category: 'vet', lat, lon } });
  await suggest('dr wolf', 47.07, 15.44);
  const params = await suggest('Dr. Sommer', 52.5298, 13.4129);
  await expect((await ben.open('moderation')).getByText('Only moderators')).toBeVisible();

  const page = await mia.open('moderation');
  await expect(page.getByRole('region', { name: 'Map of where dr wolf is' })).toBeVisible();
  await expect(page.getByRole('article').first()).toContainText(/\d+ \w+.*\d\d:\d\d/);
  await button(page, 'Review and add').first().click();
  await field(page, 'Name').fill('Dr Wolf');
  const [hours, week] = [
    field(page, 'Opening hours'),
    page.getByRole('list', { name: 'The coming week' }),
  ];
  await hours.fill('ask the owner');
  await expect(page.getByText('Write hours like')).toBeVisible();
  await hours.fill('closed on Mondays');
  await expect(week.getByText('Closed', { exact: true })).toHaveCount(1);
  await hours.fill('Mo-Fr 9-5');
  await expect(week).toContainText(/Tue09:00.+17:00/);
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toHaveCount(1);
  const { venues } = await ben.call(venueSearchEndpoints.search, {
    query: { lat: 47.07, lon: 15.44 },
  });
  expect(venues).toMatchObject([{ name: 'Dr Wolf' }]);

  await button(page, 'Review and add').click();
  await expect(page.getByText('Likely a duplicate of Praxis Dr. Sommer')).toBeVisible();
  await mia.call(reportEndpoints.decide, { params, body: { action: 'dismiss' } });
  await button(page, 'Save').click();
  await expect(page.getByText('Your changes were not saved')).toBeVisible();
});

test('a moderator edits a place from its page, closes, reopens and merges it', async ({
  join,
  server,
}) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  const idOf = await importPlaces(server, ben);
  const params = { id: idOf('Wasserturm') };
  const read = () => ben.call(venueEndpoints.read, { params, query: {} });
  const page = await mia.open(`places/${params.id}`);

  await button(page, 'Edit place').click();
  await field(page, 'Phone').fill('+49 30 23125099');
  await field(page, 'Website').fill('turm');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('starts with https://');
  await field(page, 'Website').fill('https://turm.example');
  await button(page, 'Save').click();
  await expect(page.getByText('+49 30 23125099')).toBeVisible();
  expect((await read()).website).toBe('https://turm.example');

  await button(page, 'Edit place').click();
  await button(page, 'Mark closed').click();
  await button(page.getByRole('dialog'), 'Mark closed').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  expect((await read()).status).toBe('closed');
  await button(page, 'Reopen').click();

  await button(page, 'Merge a duplicate into it').click();
  await button(page, /^Napf/).click();
  await button(page, 'Merge').click();
  await expect(page.getByText('The two are now one place')).toBeVisible();
  expect((await ben.call(venueSearchEndpoints.search, { query: CENTRE })).venues).toHaveLength(7);

  await page.goto('/app/moderation/overview');
  await expect(page.getByText(/^Members2$/)).toBeVisible();
  await expect(page.getByText(/^Last import\d/)).toBeVisible();
});

test('votes for "no dogs" lead to the voter, whose suspension takes them back', async ({
  join,
  server,
}) => {
  const [ben, cem, mia] = [
    await join('ben'),
    await join('cem'),
    await join('mia', { moderator: true }),
  ];
  const id = (await importPlaces(server, ben))('Wasserturm');
  for (const { call } of [ben, cem]) {
    await call(venueEndpoints.setFact, { params: { id, fact: 'policy' }, body: { value: 'no' } });
  }
  const page = await mia.open('moderation');
  await expect(button(page, 'Confirm: No dogs')).toBeVisible();
  await button(page, 'ben, No dogs').click();
  await expect(button(page, /^Café Wasserturm, No dogs/)).toBeVisible();
  await button(page, 'Suspend ben').click();
  await button(page, 'Suspend').click();
  await expect(button(page, 'Lift the suspension of ben')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No open reports')).toBeVisible();
});

test('a tip is judged as it was reported, and its author is told of the removal', async ({
  join,
  server,
}) => {
  const [ben, mia] = [await join('ben'), await join('mia', { moderator: true })];
  const params = { id: (await importPlaces(server, ben))('Wasserturm') };
  const writeTip = (tip: string) =>
    ben.call(venueEndpoints.rate, { params, body: { stars: 1, tip } });
  await writeTip('Crooks');
  const { tips } = await mia.call(venueEndpoints.read, { params, query: {} });
  await mia.call(reportEndpoints.create, {
    body: { targetType: 'tip', targetId: tips[0]!.id, reason: 'Rude' },
  });
  await writeTip('Lovely');

  const [author, page] = [await ben.open('feed'), await mia.open('moderation')];
  await expect(page.getByRole('article')).toContainText(/Edited since.*Crooks/);
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(author.getByRole('dialog')).toContainText('A moderator removed your tip');
});

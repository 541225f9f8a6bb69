import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sharedVenueEndpoints } from '@pet-friends/contracts/shared-venues';
import { expect, test } from 'vitest';
import { closeVenue } from '@/services/venues/write-venues';
import { createClient } from '../support/client';
import { openCafe } from '../support/venue-visits';

const PAGE = '<html><head><title>Pet Friends Map</title></head><body></body></html>';

async function openLinkedCafe(tags: Record<string, string>) {
  const cafe = await openCafe(tags);
  const { url, dataDir } = cafe.server;
  await mkdir(join(dataDir, 'web'), { recursive: true });
  await writeFile(join(dataDir, 'web', 'index.html'), PAGE);
  return {
    ...cafe,
    view: (at?: string) =>
      createClient(url).call(sharedVenueEndpoints.read, { params: cafe.params, query: { at } }),
    page: async (id = cafe.id) => (await fetch(`${url}/app/places/${id}?at=soon`)).text(),
  };
}

test("someone signed out sees the venue at the planned time, and nothing of a member's", async () => {
  const { ada, view, page, say, rate, addPhoto } = await openLinkedCafe({
    opening_hours: 'Mo-Fr 09:00-18:00',
  });
  await say(ada, 'policy', 'inside');
  await rate(ada, 4, 'Ask for the corner table.');
  const { key } = await addPhoto(ada);

  expect(await view()).toMatchObject({
    name: 'Corner Cup',
    dogPolicy: 'inside',
    rating: 4,
    open: { state: 'open' },
  });
  expect((await view('2027-01-10T11:00:00+01:00')).open.state).toBe('closed');
  const shown = JSON.stringify(await view()) + (await page());
  for (const secret of ['"ada"', ada.id, 'corner table', key]) expect(shown).not.toContain(secret);
});

test("the page's title is the venue's name, as text", async () => {
  const { page } = await openLinkedCafe({
    name: `"Sit" & $' </title><b>`,
    dog: 'outside',
    'addr:street': 'Elm "Street"',
  });
  const html = await page();
  const name = '&quot;Sit&quot; &amp; $&#39; &lt;/title&gt;&lt;b&gt;';
  expect(html).toContain(`<title>${name} · Pet Friends Map</title>`);
  expect(html).toContain(`<meta property="og:title" content="${name}" />`);
  expect(html).toContain('content="Dogs outside only · Elm &quot;Street&quot;"');
});

test('a preview says when a venue has closed down, and an unknown link still opens the app', async () => {
  const { server, id, page } = await openLinkedCafe({ dog: 'yes' });
  await server.db.transaction().execute((trx) => closeVenue(trx, id));
  expect(await page()).toContain('content="Closed down"');
  expect(await page('v_999')).toBe(PAGE);
});

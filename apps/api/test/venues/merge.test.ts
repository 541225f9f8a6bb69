import { venueEndpoints } from '@pet-friends/contracts/venues';
import { expect, test } from 'vitest';
import { mergeVenues } from '@/services/venues/merge-venues';
import { createImporter, csv, startImporter } from '../import/support';
import { CAFE_AT, openCafe } from '../support/venue-visits';

const HEADER = 'name,category,lat,lon,phone';

test("members' votes, ratings, photos and saves follow a merge, and the old id still works", async () => {
  const { server, id, params, ada, bob, cat, ...cafe } = await openCafe();
  const file = csv(HEADER, `The Corner Cup,cafe,${CAFE_AT.lat},13.401,`);
  await createImporter(server.db, server.dataDir).importFiles({ file });
  const kept = { id: 'v_2' };
  for (const member of [ada, bob]) {
    await cafe.rate(member, 2, 'Before');
    await cafe.say(member, 'waterBowl', 'yes');
    await member.call(venueEndpoints.save, { params });
  }
  const photo = await cafe.addPhoto(bob);
  await ada.call(venueEndpoints.rate, { params: kept, body: { stars: 5 } });
  await ada.call(venueEndpoints.save, { params: kept });

  const merge = () => server.db.transaction().execute((trx) => mergeVenues(trx, id, kept.id));
  await merge();
  await server.context.venueSearch.catchUp();
  expect(await cafe.search()).toMatchObject([{ ...kept, rating: 3.5, photoRefs: [photo.key] }]);
  expect(await cafe.read(bob)).toMatchObject({ ...kept, status: 'active', saved: true });
  expect((await cafe.readFact('waterBowl')).tallies).toMatchObject([{ voices: 2 }]);
  expect((await ada.call(venueEndpoints.listSaved, { query: {} })).venues).toMatchObject([kept]);

  // A phone may have queued these before the merge.
  await cafe.rate(cat, 5);
  await bob.call(venueEndpoints.unsave, { params });
  expect(await cafe.read(bob)).toMatchObject({ ratingCount: 3, saved: false });
  await expect(merge()).rejects.toThrow('one place already');
});

test('later imports do not bring a twin back, and its row keeps the merged venue listed', async () => {
  const { db, importFiles, venues } = await startImporter();
  const [own, twin] = ['Amber,cafe,50,10,', 'Café Amber,cafe,50.001,10,555 0100'];
  await importFiles({ file: csv(HEADER, own, twin) });
  await db.transaction().execute((trx) => mergeVenues(trx, 'v_2', 'v_1'));
  const merged = [{ id: 'v_1', name: 'Amber', lat: 50, phone: '555 0100' }];

  await importFiles({ file: csv(HEADER, twin, own) });
  expect(await venues()).toMatchObject(merged);
  await importFiles({ file: csv(HEADER, twin) });
  expect(await venues()).toMatchObject(merged);
  expect(await importFiles({ file: csv(HEADER, twin) })).toMatchObject({ updated: 0, dropped: 0 });
});

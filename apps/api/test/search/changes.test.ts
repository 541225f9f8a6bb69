import { expect, test, vi } from 'vitest';
import { runImport } from '@/import/run-import';
import { Cell } from '@/search/index/cell';
import { correctVenue } from '@/services/venues/correct-venue';
import { closeVenue, setContributions } from '@/services/venues/write-venues';
import { importVenues } from '../support/venues';
import { cafe, north, startSearching } from './searching';

test("a rating and members' word show at once, and leave the index's tiles as they are", async () => {
  const { server, ids, search } = await startSearching([cafe('Amber')]);
  const { venueSearch } = server.context;
  const fill = vi.spyOn(Cell.prototype, 'fill');
  await server.db.transaction().execute((trx) =>
    setContributions(trx, ids[0]!, {
      facts: { policy: { value: 'inside', voices: 1 } },
      ratingSum: 54,
      ratingCount: 12,
      photoKeys: [],
    }),
  );
  await venueSearch.catchUp();
  expect((await search({ dogs: 'inside', minRating: 4.5 })).venues).toMatchObject([
    { name: 'Amber', rating: 4.5, ratingCount: 12 },
  ]);
  expect(fill).not.toHaveBeenCalled();
  await importVenues(server, [{ ...north(50), tags: { name: 'Basil', amenity: 'cafe' } }]);
  expect(fill).toHaveBeenCalled();
});

test('a renamed, moved or closed venue is found only as it now is', async () => {
  const { server, ids, names } = await startSearching([
    cafe('Amber'),
    cafe('Basil'),
    cafe('Cedar'),
  ]);
  await server.db.transaction().execute(async (trx) => {
    await correctVenue(trx, ids[0]!, { name: 'Umber Hall' }, server.clock.now);
    await correctVenue(trx, ids[1]!, north(9000), server.clock.now);
    await closeVenue(trx, ids[2]!);
  });
  await server.context.venueSearch.catchUp();
  expect(await names()).toEqual(['Umber Hall']);
  expect(await names({ q: 'amb' })).toEqual([]);
  expect(await names({ radius: 10_000 })).toEqual(['Umber Hall', 'Basil']);
});

test('an import by another program shows without anyone being told', async () => {
  const { server, names } = await startSearching();
  const entries = [{ where: 'row 2', position: north(100), tags: cafe('Newcomer') }];
  await runImport(server.db, [{ name: 'new.csv', read: () => entries }], { now: server.clock.now });
  await expect.poll(names, { timeout: 30_000 }).toEqual(['Newcomer']);
});

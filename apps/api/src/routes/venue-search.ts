import { venueSearchEndpoints as endpoints } from '@pet-friends/contracts/venue-search';
import type { Bind } from '@/http/bind';
import { PreparedJson } from '@/http/replies';
import type { Context } from '@/services/context';
import { readCursor } from '@/services/cursors';
import { askedInstant, toQuery } from '@/services/venue-search/queries';

export function venueSearchRoutes(bind: Bind, { now, venueSearch: { ask } }: Context): void {
  bind(endpoints.search, async ({ query }) => {
    const reply = await ask.pageJson(toQuery(query, now()), query.limit, readCursor(query.cursor));
    // The collector keeps a finished call's result for long, so the page is taken out of it.
    return new PreparedJson(Buffer.from(reply.pop() as string, 'latin1'));
  });
  bind(endpoints.count, async ({ query }) => ({ total: await ask.count(toQuery(query, now())) }));
  bind(endpoints.map, ({ query }) => ask.map(toQuery(query, now()), query));
  bind(endpoints.shelf, async ({ query }) => ({
    venues: await ask.shelf({ ...query, at: askedInstant(query.at, now()) }),
  }));
  bind(endpoints.waysOut, ({ query }) => ask.waysOut(toQuery(query, now())));
  bind(endpoints.emergency, async ({ query }) => ({
    venues: await ask.emergencyVets(query, askedInstant(query.at, now()), query.limit),
  }));
  bind(endpoints.area, ({ query }) => ask.area(query, now()));
}

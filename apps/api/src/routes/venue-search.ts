import { venueSearchEndpoints as endpoints } from '@pet-friends/contracts/venue-search';
import type { Bind } from '@/http/bind';
import { PreparedJson } from '@/http/replies';
import type { Context } from '@/services/context';
import {
  countVenues,
  listEmergencyVets,
  listShelf,
  mapVenues,
  venuePageJson,
} from '@/services/venue-search/answers';
import { readArea } from '@/services/venue-search/area';
import { askedInstant, toQuery } from '@/services/venue-search/queries';
import { readWaysOut } from '@/services/venue-search/ways-out';

export function venueSearchRoutes(bind: Bind, context: Context): void {
  const { now } = context;
  bind(
    endpoints.search,
    async ({ query }) =>
      new PreparedJson(await venuePageJson(context, toQuery(query, now()), query)),
  );
  bind(endpoints.count, async ({ query }) => ({
    total: await countVenues(context, toQuery(query, now())),
  }));
  bind(endpoints.map, ({ query }) => mapVenues(context, toQuery(query, now()), query));
  bind(endpoints.shelf, ({ query }) => ({
    venues: listShelf(context, { ...query, at: askedInstant(query.at, now()) }),
  }));
  bind(endpoints.waysOut, ({ query }) => readWaysOut(context, toQuery(query, now())));
  bind(endpoints.emergency, ({ query }) => ({
    venues: listEmergencyVets(context, query, askedInstant(query.at, now())).slice(0, query.limit),
  }));
  bind(endpoints.area, ({ query }) => readArea(context, query));
}

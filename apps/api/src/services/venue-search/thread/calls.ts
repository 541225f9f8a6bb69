import type { MessagePort } from 'node:worker_threads';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { venuesWhere } from '@pet-friends/core/criteria';
import type { LatLon } from '@pet-friends/core/distance';
import { createBirpc } from 'birpc';
import type { VenueChange } from '@/search/packed-venue';
import { VenueIndex, type Branch } from '@/search/venue-index';
import type { Query } from '../queries';
import {
  countVenues,
  listEmergencyVets,
  listShelf,
  listVenues,
  mapVenues,
  venuePageJson,
} from './answers';
import { readArea } from './area';
import type { SearchContext, ServerCalls } from './context';
import { readText } from './read-text';
import { readWaysOut } from './ways-out';

/** The server prepares the next page while one is taken in. */
async function* changesFrom(server: ServerCalls): AsyncGenerator<VenueChange[]> {
  let ahead = server.nextChanges();
  for (let page = await ahead; page; page = await ahead) {
    ahead = server.nextChanges();
    // Its failure is thrown when the page is wanted.
    ahead.catch(() => undefined);
    yield page;
  }
}

const CALLS = {
  pageJson: venuePageJson,
  list: listVenues,
  count: countVenues,
  map: mapVenues,
  shelf: listShelf,
  emergencyVets: listEmergencyVets,
  area: readArea,
  waysOut: readWaysOut,
  location: async (context: SearchContext, query: Query) =>
    (await readText(context, query)).location,
  /** Unlike a search, it hides none. */
  around: (
    { index }: SearchContext,
    area: { from: LatLon; radius: number; at: number },
    limit: number,
  ): ListedVenue[] => index.listed(index.nearest(venuesWhere(area), limit), area.at),
  welcomingBranches: ({ index }: SearchContext, branches: Branch[]) =>
    branches.map((branch) => index.welcomingBranches(branch)),
  census: ({ index }: SearchContext) => index.census(),
  async update({ index, server, closing }: SearchContext) {
    await index.update(changesFrom(server));
    void index.prepare(closing);
  },
};

type Remote<Call> = Call extends (context: SearchContext, ...input: infer Input) => infer Output
  ? (...input: Input) => Promise<Awaited<Output>>
  : never;

/** What the server may ask of the search thread. */
export type SearchCalls = { [Name in keyof typeof CALLS]: Remote<(typeof CALLS)[Name]> };

/** Holds an index, and answers calls about it until the port closes. */
export function serveSearch(port: MessagePort): void {
  const closer = new AbortController();
  port.once('close', () => closer.abort());
  const server: ServerCalls = createBirpc<ServerCalls, typeof CALLS>(CALLS, {
    post: (message) => port.postMessage(message),
    on: (hear) => port.on('message', hear),
    resolver:
      (_name, call) =>
      (...input) =>
        call(context, ...input),
    timeout: -1,
  });
  const context: SearchContext = { index: new VenueIndex(), server, closing: closer.signal };
}

import { readFileSync } from 'node:fs';
import { keptVenue, venueSummary } from '@pet-friends/contracts/venue-cards';
import { offlineCacheOptions } from '@/lib/api/offline-cache';
import { deviceStorage } from '@/lib/storage/device-storage';
import type * as SearchStore from '@/stores/venue-search-store';
import type * as VenueStore from '@/stores/venue-store';
import { HOME } from '@/test/venue-area';
import { searchableAround } from './device-venues';

const FROZEN = `${__dirname}/../../../e2e/support/releases/fixtures/0.2.0.json`;
const values: Record<string, string> = JSON.parse(readFileSync(FROZEN, 'utf8')).values;

/** A module as a new start of the app loads it, on the same storage. */
function startWith<Module>(path: string): Module {
  jest.resetModules();
  jest.doMock('@/lib/storage/device-storage', () => ({ deviceStorage }));
  jest.doMock('@/lib/media/cached-media', () => ({ dropCachedMedia: async () => {} }));
  return jest.requireActual(path);
}

async function openVenueStore() {
  const { useVenueStore } = startWith<typeof VenueStore>('@/stores/venue-store');
  await useVenueStore.loaded;
  return useVenueStore.getState();
}

beforeEach(async () => {
  await deviceStorage.multiRemove(await deviceStorage.getAllKeys());
  for (const [key, value] of Object.entries(values)) await deviceStorage.setItem(key, value);
});

test("0.2.0's saved venues, vets and areas become one store, which the next start finds", async () => {
  const store = await openVenueStore();
  const namesOf = (ids: string[]) => ids.map((id) => store.venues[id]?.venue.name);
  expect(namesOf(store.lists.saved)).toEqual(['Lindenwiese']);
  expect(namesOf(store.lists.vets)).toEqual(['Nachtklinik für Tiere', 'Praxis Dr. Sommer']);
  const venues = searchableAround(store, [], HOME)!.venues.map((one) => keptVenue.parse(one));
  expect(venues).toHaveLength(8);
  expect(venues.find(({ name }) => name === 'Lindenwiese')).toMatchObject({
    kind: 'dog_park',
    dogFacts: { leash: 'off_leash' },
  });

  expect(await deviceStorage.getAllKeys()).not.toContain('saved-places');
  expect(await openVenueStore()).toEqual(store);
});

test("0.2.0's filters, city and plan are kept", async () => {
  const { state } = JSON.parse(values['venue-search']!);
  const place = { name: 'Tokyo', lat: 35.69, lon: 139.69, timeZone: 'Asia/Tokyo' };
  const when = { day: 20_900, minute: 660 };
  const planning = { ...state, city: { ...place, country: 'JP' }, when };
  await deviceStorage.setItem('venue-search', JSON.stringify({ state: planning, version: 1 }));
  const { useVenueSearchChoices } = startWith<typeof SearchStore>('@/stores/venue-search-store');
  await useVenueSearchChoices.loaded;
  expect(useVenueSearchChoices.getState()).toMatchObject({
    filters: { radius: 3000, category: ['cafe'] },
    place,
    when,
  });
});

test("the cards in 0.2.0's stored assistant history get today's fields", async () => {
  const cache = JSON.parse(values['query-cache']!);
  const { venues } = JSON.parse(values['saved-places']!).state;
  const data = { pages: [{ messages: [{ text: 'Try this', venues }] }], pageParams: [null] };
  const others = [...cache.clientState.queries];
  cache.clientState.queries.push({ queryKey: ['assistant'], state: { data } });
  await deviceStorage.setItem('query-cache', JSON.stringify(cache));

  const { queries } = (await offlineCacheOptions.persister.restoreClient())!.clientState;
  const [message] = (queries.pop()!.state.data as typeof data).pages[0]!.messages;
  expect(venueSummary.parse(message!.venues[0])).toMatchObject({
    name: 'Lindenwiese',
    kind: 'dog_park',
  });
  expect(queries.map(({ queryKey }) => queryKey)).toEqual(others.map(({ queryKey }) => queryKey));
});

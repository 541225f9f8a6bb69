import { forgetMember } from '@/lib/storage/forget-member';
import {
  changeFilters,
  endPlan,
  lookAround,
  NO_FILTERS,
  planFor,
  searchAfreshAround,
  useVenueSearchChoices,
} from './venue-search-store';

const VIEW = { name: 'This area', lat: 52.5, lon: 13.4 };
const HELSINKI = { name: 'Helsinki', lat: 60.17, lon: 24.94 };
const radius = () => useVenueSearchChoices.getState().filters.radius;

afterEach(forgetMember);

test.each([null, HELSINKI])(
  "a searched view's radius does not follow the member to %j",
  (place) => {
    changeFilters({ radius: 10_000 });
    lookAround(VIEW, 400);
    lookAround(VIEW, 200);
    expect(radius()).toBe(200);
    lookAround(place);
    expect(radius()).toBe(10_000);
  },
);

test('lunch around a planned park is still what is open then', () => {
  planFor({ day: 20_828, minute: 720 });
  changeFilters({ category: ['park'] });
  searchAfreshAround(HELSINKI);
  expect(useVenueSearchChoices.getState().filters).toEqual({ ...NO_FILTERS, openNow: true });
  endPlan();
  expect(useVenueSearchChoices.getState().filters.openNow).toBe(false);
});

test('a radius chosen since then does', () => {
  lookAround(VIEW, 400);
  changeFilters({ radius: 1000 });
  lookAround(null);
  expect(radius()).toBe(1000);
});

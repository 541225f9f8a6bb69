import { cityEndpoints } from '@pet-friends/contracts/cities';
import type { Bind } from '@/http/bind';
import { searchCities } from '@/services/cities/search-cities';

export function cityRoutes(bind: Bind): void {
  bind(cityEndpoints.search, ({ query }) => searchCities(query.q, query.limit));
}

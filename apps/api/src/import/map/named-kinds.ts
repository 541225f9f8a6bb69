import type { LocationKind } from '@pet-friends/contracts/city-map';
import type { TileKind } from '@pet-friends/core/map-tiles';
import type { Region } from '@/city-map/regions';
import { textOf, type Tags } from '../tags';
import { tagTable } from './tag-table';

export interface NamedKind {
  kind: LocationKind;
  /** From 0 to 3: how likely it is to be the one meant, among things of one name. */
  weight: number;
  label?: TileKind<'labels'>;
  /** Of a settlement or a part of one. */
  region?: Pick<Region, 'tier' | 'reachM'>;
}

function town(label: NamedKind['label'], weight: number, reachM: number): NamedKind {
  return { kind: 'city', weight, label, region: { tier: 'town', reachM } };
}

function district(label: NamedKind['label'], weight: number, reachM: number): NamedKind {
  return { kind: 'district', weight, label, region: { tier: 'district', reachM } };
}

const STATION: NamedKind = { kind: 'station', weight: 2, label: 'station' };
const STOP: NamedKind = { kind: 'station', weight: 0.6 };
const PARK: NamedKind = { kind: 'park', weight: 1.6, label: 'park' };
const SIGHT: NamedKind = { kind: 'landmark', weight: 1.2, label: 'landmark' };
const MINOR: NamedKind = { kind: 'landmark', weight: 0.5 };

export const namedKindOf = tagTable<NamedKind>({
  place: [
    [town('city', 2.4, 15_000), 'city'],
    [town('town', 2.2, 6000), 'town'],
    [town('village', 1.9, 2500), 'village'],
    [district('district', 2.2, 3000), 'borough'],
    [district('district', 2.1, 2500), 'suburb'],
    [district('neighbourhood', 1.8, 900), 'quarter'],
    [district('neighbourhood', 1.5, 500), 'neighbourhood hamlet'],
    [{ kind: 'square', weight: 2, label: 'square' }, 'square'],
    [MINOR, 'island islet locality'],
  ],
  railway: [
    [STATION, 'station halt'],
    [STOP, 'tram_stop'],
  ],
  highway: [
    [{ kind: 'street', weight: 1.9 }, 'trunk primary secondary pedestrian'],
    [{ kind: 'street', weight: 1.6 }, 'motorway tertiary residential unclassified living_street'],
    [STOP, 'platform'],
    [
      { kind: 'street', weight: 1.3 },
      'road busway service construction footway path cycleway bridleway track steps corridor ' +
        'motorway_link trunk_link primary_link secondary_link tertiary_link',
    ],
  ],
  leisure: [
    [PARK, 'park garden dog_park nature_reserve common'],
    [SIGHT, 'stadium marina'],
    [MINOR, 'playground sports_centre'],
  ],
  natural: [
    [PARK, 'wood beach heath'],
    [{ kind: 'landmark', weight: 1.4, label: 'water' }, 'water bay'],
    [SIGHT, 'peak cape'],
  ],
  landuse: [[PARK, 'forest cemetery recreation_ground village_green']],
  tourism: [
    [SIGHT, 'attraction museum zoo aquarium theme_park viewpoint'],
    [MINOR, 'artwork gallery'],
  ],
  amenity: [
    [STATION, 'bus_station ferry_terminal'],
    [SIGHT, 'place_of_worship theatre townhall university hospital marketplace casino'],
    [MINOR, 'library arts_centre cinema school college courthouse fountain'],
  ],
  historic: [
    [SIGHT, 'monument castle city_gate fort palace'],
    [MINOR, '*'],
  ],
  man_made: [[MINOR, 'bridge tower lighthouse']],
  aeroway: [[SIGHT, 'aerodrome']],
  shop: [[MINOR, 'mall department_store']],
  building: [[MINOR, '*']],
});

const MAX_NAME_LENGTH = 255;
const OTHER_NAME = /^((alt|short|official|loc|int)_name|name:[a-z]{2,3}(-[A-Za-z]+)?)$/;

export function nameIn(tags: Tags, key = 'name'): string | undefined {
  const name = tags[key] && textOf(tags, key);
  return name && name.length <= MAX_NAME_LENGTH ? name : undefined;
}

export function otherNamesIn(tags: Tags): string[] {
  return Object.keys(tags)
    .filter((key) => OTHER_NAME.test(key))
    .flatMap((key) => nameIn(tags, key) ?? []);
}

/** From 0 to 1. What is well known has an article, and a name in many languages. */
export function fameOf(tags: Tags, otherNames: string[]): number {
  return (tags.wikidata || tags.wikipedia ? 0.4 : 0) + Math.min(0.6, otherNames.length / 25);
}

/** Administrative levels differ by country, but a municipality is mostly 8, and its parts 9 or 10. */
export function tierOfBoundary(tags: Tags): Region['tier'] | undefined {
  if (tags.boundary !== 'administrative') return undefined;
  const level = Number(tags.admin_level);
  if (level === 8) return 'town';
  return level === 9 || level === 10 ? 'district' : undefined;
}

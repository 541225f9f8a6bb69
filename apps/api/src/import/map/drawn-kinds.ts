import type { TileKind, TileLayer, TileProperties } from '@pet-friends/core/map-tiles';
import { dogRuleOf } from '../facts';
import { kindOfTags, whyShut } from '../kinds';
import type { Tags } from '../tags';
import { tagTable } from './tag-table';

export type Drawn = { [Layer in TileLayer]: [Layer, TileKind<Layer>] }[TileLayer];

const lineKindOf = tagTable<Drawn>({
  highway: [
    [['roads', 'motorway'], 'motorway motorway_link'],
    [['roads', 'primary'], 'trunk trunk_link primary primary_link'],
    [['roads', 'secondary'], 'secondary secondary_link tertiary tertiary_link'],
    [['roads', 'street'], 'residential unclassified living_street road busway'],
    [['roads', 'pedestrian'], 'pedestrian'],
    [['roads', 'service'], 'service construction'],
    [['roads', 'path'], 'footway path cycleway bridleway track'],
    [['roads', 'steps'], 'steps'],
    [['roads', 'sidewalk'], 'platform corridor'],
  ],
  railway: [
    [['rail', 'rail'], 'rail narrow_gauge light_rail subway monorail funicular'],
    [['rail', 'tram'], 'tram'],
  ],
  waterway: [
    [['waterways', 'river'], 'river canal'],
    [['waterways', 'stream'], 'stream ditch drain'],
  ],
});

const groundKindOf = tagTable<Drawn>({
  natural: [
    [['water', 'water'], 'water'],
    [['land', 'wood'], 'wood'],
    [['land', 'grass'], 'scrub heath grassland wetland'],
    [['land', 'sand'], 'beach sand'],
  ],
  waterway: [[['water', 'water'], 'riverbank dock']],
  leisure: [
    [['land', 'park'], 'park garden dog_park common recreation_ground'],
    [['land', 'grass'], 'golf_course'],
    [['land', 'pitch'], 'pitch stadium'],
    [['land', 'playground'], 'playground'],
    [['water', 'water'], 'swimming_pool'],
  ],
  landuse: [
    [['water', 'water'], 'reservoir basin'],
    [['land', 'wood'], 'forest'],
    [['land', 'park'], 'recreation_ground village_green'],
    [['land', 'grass'], 'grass meadow allotments flowerbed'],
    [['land', 'cemetery'], 'cemetery'],
    [['land', 'farmland'], 'farmland orchard vineyard'],
    [['land', 'built_up'], 'residential commercial retail industrial railway'],
  ],
  amenity: [[['land', 'cemetery'], 'grave_yard']],
});

/** These can be lines too, so only a closed one is an area. */
const pavedKindOf = tagTable<Drawn>({
  man_made: [
    [['structures', 'pier'], 'pier breakwater groyne quay'],
    [['structures', 'bridge'], 'bridge'],
  ],
  place: [[['land', 'square'], 'square']],
  highway: [[['land', 'square'], 'pedestrian footway service']],
});

const SIDEWALK: Drawn = ['roads', 'sidewalk'];
const BUILDING: Drawn = ['buildings', 'building'];
const BESIDE_STREETS = new Set<string | undefined>(['sidewalk', 'crossing', 'traffic_island']);

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

export function lineOf(tags: Tags): Drawn | undefined {
  const drawn = lineKindOf(tags);
  const isBeside = drawn?.[1] === 'path' && BESIDE_STREETS.has(tags.footway ?? tags.cycleway);
  return isBeside ? SIDEWALK : drawn;
}

/** A way with an area's tags is one even if it is open, as it is where an extract cuts it. */
export function areaOf(tags: Tags, isClosed: boolean): Drawn | undefined {
  if (tags.location === 'underground' || tags.area === 'no') return undefined;
  if (isSet(tags.building)) return BUILDING;
  const ground = groundKindOf(tags);
  if (ground) return ground;
  // A closed footpath is a loop, unless it says otherwise.
  const isLoop = tags.highway && tags.area !== 'yes' && tags.type !== 'multipolygon';
  return !isLoop && (isClosed || tags.area === 'yes') ? pavedKindOf(tags) : undefined;
}

export function dogAreaOf(tags: Tags, area: Drawn | undefined): Drawn | undefined {
  const isDogPark = tags.leisure !== undefined && kindOfTags(tags) === 'dog_park';
  if (!isDogPark && area?.[0] !== 'land' && tags.leisure !== 'nature_reserve') return undefined;
  const rule = dogRuleOf(tags);
  if (rule?.policy === 'no') return ['dog_areas', 'no_dogs'];
  if (whyShut(tags)) return undefined;
  if (isDogPark) return ['dog_areas', 'dog_park'];
  return rule?.leash === 'off_leash' ? ['dog_areas', 'off_leash'] : undefined;
}

export function levelOf(tags: Tags): TileProperties['level'] {
  if (isSet(tags.bridge)) return 'bridge';
  return isSet(tags.tunnel) || isSet(tags.indoor) ? 'tunnel' : undefined;
}

/** Slip roads and sidings would only thicken the lines of a distant view. */
export function isSideLine(tags: Tags): boolean {
  return tags.service !== undefined || tags.highway?.endsWith('_link') === true;
}

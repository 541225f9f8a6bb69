import { MAX_TILE_ZOOM } from '@pet-friends/core/map-tiles';
import { MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  latitude,
  listLimit,
  longitude,
  nextCursor,
  pageQuery,
  queryFlag,
  queryList,
  queryNumber,
  typedText,
} from './fields';

export const LOCATION_KINDS = [
  'city',
  'district',
  'postcode',
  'street',
  'address',
  'square',
  'station',
  'park',
  'landmark',
] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const AMENITY_KINDS = ['water', 'bags', 'bin', 'dog_toilet'] as const;
export type AmenityKind = (typeof AMENITY_KINDS)[number];

const sample = z.boolean().describe('Invented, as part of the sample map');

export const location = z.object({
  name: z.string(),
  kind: z.enum(LOCATION_KINDS),
  context: z.string().describe('Its district and town, or its region and country; may be empty'),
  lat: z.number(),
  lon: z.number(),
  sample,
});
export type NamedLocation = z.output<typeof location>;

export const amenity = z.object({
  kind: z.enum(AMENITY_KINDS),
  lat: z.number(),
  lon: z.number(),
  distanceM: z.number(),
  sample,
});
export type Amenity = z.output<typeof amenity>;

export const mapCoverage = z.object({
  version: z.string().describe('Changes whenever a tile does'),
  extracts: z.array(
    z.object({
      bounds: z
        .tuple([z.number(), z.number(), z.number(), z.number()])
        .describe('West, south, east, north'),
      sample,
    }),
  ),
});
export type MapCoverage = z.output<typeof mapCoverage>;

const withSample = queryFlag.default(true).describe('`false` leaves the sample map out');
const tileIndex = (max: number): ReturnType<typeof queryNumber> =>
  queryNumber(z.number().int().min(0).max(max));

export const cityMapEndpoints = {
  coverage: {
    method: 'GET',
    path: '/tiles',
    summary: 'Where there are streets',
    access: 'public',
    output: mapCoverage,
  },
  tile: {
    method: 'GET',
    path: '/tiles/:z/:x/:y.mvt',
    summary: 'A Mapbox Vector Tile, or 204 where there is nothing to draw',
    access: 'public',
    params: z.object({
      z: tileIndex(MAX_TILE_ZOOM),
      x: tileIndex(2 ** MAX_TILE_ZOOM - 1),
      y: tileIndex(2 ** MAX_TILE_ZOOM - 1),
    }),
    query: z.object({
      v: z.string().max(64).optional().describe('The present version lets the tile be kept'),
      sample: withSample,
    }),
    output: 'file',
    fileType: 'application/vnd.mapbox-vector-tile',
  },
  locations: {
    method: 'GET',
    path: '/locations',
    summary: 'Find a street, address, square, station, landmark, district, postcode or city',
    access: 'signedIn',
    query: z.object({
      q: typedText(100),
      lat: queryNumber(latitude).optional(),
      lon: queryNumber(longitude).optional(),
      limit: listLimit.default(10),
    }),
    output: z.object({ locations: z.array(location.extend({ timeZone: z.string() })) }),
  },
  amenities: {
    method: 'GET',
    path: '/amenities',
    summary: 'Drinking water, bag dispensers, bins and dog toilets, nearest first',
    access: 'signedIn',
    query: z.object({
      lat: queryNumber(latitude),
      lon: queryNumber(longitude),
      radius: queryNumber(z.number().positive().max(MAX_RADIUS_M)).default(3000),
      kind: queryList(AMENITY_KINDS).optional().describe('Comma-separated'),
      limit: listLimit.default(200),
      cursor: pageQuery.shape.cursor,
      sample: withSample,
    }),
    output: z.object({ amenities: z.array(amenity), nextCursor }),
  },
  venueAmenities: {
    method: 'GET',
    path: '/venues/:id/amenities',
    summary: 'The amenities that are mapped in a park or at its edge',
    access: 'signedIn',
    params: z.object({ id: z.string().max(64) }),
    output: z.object({
      amenities: z.array(z.object({ kind: z.enum(AMENITY_KINDS), count: z.number() })),
    }),
  },
} as const satisfies Record<string, Endpoint>;

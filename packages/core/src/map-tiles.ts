/** The deepest zoom that the server cuts. Closer views enlarge these tiles. */
export const MAX_TILE_ZOOM = 14;

/**
 * The vector tiles' layers, from the bottom up: each `kind` in it, with the zoom at which that kind
 * first appears. A small area, and its label, waits until it is large enough to see.
 */
export const TILE_LAYERS = {
  /** Areas, the largest first. */
  land: {
    built_up: 10,
    farmland: 10,
    wood: 7,
    park: 8,
    grass: 11,
    cemetery: 11,
    sand: 11,
    pitch: 13,
    playground: 14,
    square: 13,
  },
  /** Areas. Whatever is not water is land. */
  water: { sea: 0, water: 4 },
  /** Lines. */
  waterways: { river: 9, stream: 13 },
  /** Areas that stand above water. */
  structures: { pier: 12, bridge: 13 },
  /** Areas. */
  dog_areas: { no_dogs: 11, off_leash: 11, dog_park: 11 },
  /** Areas. */
  buildings: { building: 13 },
  /** Lines. */
  rail: { rail: 10, tram: 13 },
  /** Lines, named from zoom 12. `sidewalk` is a pavement or crossing along a street. */
  roads: {
    motorway: 5,
    primary: 8,
    secondary: 10,
    street: 11,
    pedestrian: 11,
    service: 14,
    path: 13,
    steps: 14,
    sidewalk: 14,
  },
  /** Points, the most important first. */
  labels: {
    city: 4,
    town: 8,
    district: 10,
    village: 11,
    neighbourhood: 13,
    water: 8,
    park: 10,
    station: 12,
    square: 14,
    landmark: 14,
  },
  /** Points, with the number as their `name`. */
  house_numbers: { house_number: 14 },
} as const;

export type TileLayer = keyof typeof TILE_LAYERS;
export type TileKind<Layer extends TileLayer> = keyof (typeof TILE_LAYERS)[Layer] & string;

export interface TileProperties {
  kind: string;
  name?: string;
  /** Of a line that is not on the ground. */
  level?: 'bridge' | 'tunnel';
}

/** In degrees, in the order that GeoJSON and MapLibre use. */
export type Bounds = [west: number, south: number, east: number, north: number];

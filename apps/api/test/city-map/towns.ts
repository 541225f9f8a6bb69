import { VectorTile } from '@mapbox/vector-tile';
import { metresBetween } from '@pet-friends/core/distance';
import { MAX_TILE_ZOOM, type TileProperties } from '@pet-friends/core/map-tiles';
import Pbf from 'pbf';
import type { TileAddress } from '@/city-map/cut-tile';
import { worldX, worldY, type Point } from '@/city-map/geometry';
import { planTown } from '@/import/map/sample/town-plan';
import type { OsmBatch } from '@/import/readers/osm-element';
import { generateSampleVenues } from '@/import/samples/generate';
import { SAMPLE_CITIES } from '@/import/samples/sample-cities';
import { withNodes } from '../import/osm-files';

// For the tests and the benchmark: an invented town to import, and a reader for its tiles.

const BERLIN = SAMPLE_CITIES[0]!;
export const TOWN_CENTRE = BERLIN.centre;

/** The sample map's generator, with houses on every block. */
export function inventTown(seed: number, reachM: number): OsmBatch {
  const venues = generateSampleVenues().filter((one) => metresBetween(one, TOWN_CENTRE) < reachM);
  const { elements, bounds } = planTown(BERLIN, { seed, reachM, housesWithinM: Infinity, venues });
  return { elements: withNodes(elements), bounds };
}

export function tileAt([lon, lat]: Point, z = MAX_TILE_ZOOM): TileAddress {
  return { z, x: Math.floor(worldX(lon) * 2 ** z), y: Math.floor(worldY(lat) * 2 ** z) };
}

/** A tile's features, as Mapbox's own reader understands them. */
export function readTile(bytes: Uint8Array, { x, y, z }: TileAddress) {
  return Object.values(new VectorTile(new Pbf(bytes)).layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, at) => {
      const { properties, geometry } = layer.feature(at).toGeoJSON(x, y, z);
      return { layer: layer.name, ...(properties as TileProperties), geometry };
    }),
  );
}

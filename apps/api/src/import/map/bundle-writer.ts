import {
  MAX_TILE_ZOOM,
  TILE_LAYERS,
  type Bounds,
  type TileLayer,
} from '@pet-friends/core/map-tiles';
import Pbf from 'pbf';
import { addToBundle, type MapFeature } from '@/city-map/bundles';
import { unionOf, worldX, worldY } from '@/city-map/geometry';
import type { MapFile } from '@/city-map/map-file';

export interface BundleWriter {
  /** `zoom` is the first at which the feature is drawn. */
  add(layer: TileLayer, zoom: number, feature: MapFeature): void;
  flush(): void;
}

interface OpenBundle {
  layer: TileLayer;
  zoom: number;
  bounds: Bounds;
  features: Pbf;
}

const MAX_OPEN_BYTES = 32 * 2 ** 20;
/** What an open bundle costs beside its features. */
const BUNDLE_BYTES = 600;
const LAYERS = Object.keys(TILE_LAYERS);

/** Features share a bundle if they have one layer, first zoom and order of size, and lie in one tile. */
function keyOf(layer: TileLayer, zoom: number, [west, south, east, north]: Bounds): number {
  const size = Math.max(east - west, north - south) / 360;
  const level = Math.max(0, Math.min(MAX_TILE_ZOOM, zoom + 1, Math.floor(-Math.log2(size))));
  const tiles = 1 << level;
  // A map finds a number several times faster than a new string.
  const sort = (LAYERS.indexOf(layer) << 10) | (zoom << 5) | level;
  const tile = ((worldX(west) * tiles) << 16) | (worldY(north) * tiles);
  return sort * 2 ** 32 + tile;
}

export function createBundleWriter(file: MapFile): BundleWriter {
  const insertBundle = file.prepare('insert into bundles (layer, features) values (?, ?)');
  const insertBox = file.prepare(
    `insert into bundle_boxes (id, west, south, east, north, zoom, last_zoom)
     values (?, ?, ?, ?, ?, ?, ${MAX_TILE_ZOOM})`,
  );
  const open = new Map<number, OpenBundle>();
  let openBytes = 0;

  function flush(): void {
    for (const { layer, zoom, bounds, features } of open.values()) {
      insertBox.run(insertBundle.run(layer, features.finish()).lastInsertRowid, ...bounds, zoom);
    }
    open.clear();
    openBytes = 0;
  }

  return {
    flush,
    add(layer, zoom, feature) {
      const key = keyOf(layer, zoom, feature.bounds);
      let bundle = open.get(key);
      if (!bundle) {
        open.set(key, (bundle = { layer, zoom, bounds: feature.bounds, features: new Pbf() }));
        openBytes += BUNDLE_BYTES;
      }
      bundle.bounds = unionOf(bundle.bounds, feature.bounds);
      openBytes -= bundle.features.pos;
      addToBundle(bundle.features, feature);
      openBytes += bundle.features.pos;
      if (openBytes > MAX_OPEN_BYTES) flush();
    },
  };
}

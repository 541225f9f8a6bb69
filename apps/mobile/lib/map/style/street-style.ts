import { MAX_TILE_ZOOM, type Bounds } from '@pet-friends/core/map-tiles';
import type { MultiPolygon } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColours } from '@/theme/map-colours';
import { areaLayers } from './areas';
import { nameLayers } from './names';
import { TILE_SOURCE } from './parts';
import { wayLayers } from './ways';

/** Our own tiles, or the operator's pictures. The address has `{z}`, `{x}` and `{y}`. */
export type Tiles =
  { format: 'vector'; address: string; extracts: Bounds[] } | { format: 'raster'; address: string };

/** Unseen squares beneath the pins, which names on the ground then keep clear of. */
export const PINS_SOURCE = 'pins';

const UNDER_PINS: LayerSpecification = {
  id: PINS_SOURCE,
  type: 'symbol',
  source: PINS_SOURCE,
  layout: {
    'icon-image': 'blank',
    'icon-size': ['get', 'side'],
    'icon-offset': ['get', 'offset'],
    'icon-allow-overlap': true,
    'icon-padding': 0,
  },
};

const EXTRACTS_SOURCE = 'extracts';

function toBoxes(extracts: Bounds[]): MultiPolygon {
  const coordinates = extracts.map(([west, south, east, north]) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]);
  return { type: 'MultiPolygon', coordinates };
}

/** What no extract covers is hatched, so that it is not taken for open land. */
function groundLayers({ ground, hatching }: MapColours): LayerSpecification[] {
  const source = EXTRACTS_SOURCE;
  return [
    { id: 'unmapped', type: 'background', paint: { 'background-pattern': 'hatching' } },
    { id: 'edge', type: 'line', source, paint: { 'line-color': hatching, 'line-width': 3 } },
    { id: 'ground', type: 'fill', source, paint: { 'fill-color': ground } },
  ];
}

function pictureStyle(address: string): StyleSpecification {
  const tiles = ['a', 'b', 'c'].map((host) => address.replace('{s}', host).replace('{r}', ''));
  return {
    version: 8,
    sources: { pictures: { type: 'raster', tiles, tileSize: 256, maxzoom: 19 } },
    layers: [{ id: 'pictures', type: 'raster', source: 'pictures' }],
  };
}

export function streetStyle(tiles: Tiles, colours: MapColours): StyleSpecification {
  if (tiles.format === 'raster') return pictureStyle(tiles.address);
  return {
    version: 8,
    sources: {
      [TILE_SOURCE]: { type: 'vector', tiles: [tiles.address], maxzoom: MAX_TILE_ZOOM },
      // A few large tiles, so that no hatching shows through while the map moves.
      [EXTRACTS_SOURCE]: { type: 'geojson', data: toBoxes(tiles.extracts), maxzoom: 10 },
      [PINS_SOURCE]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      ...groundLayers(colours),
      ...areaLayers(colours),
      ...wayLayers(colours),
      ...nameLayers(colours),
      UNDER_PINS,
    ],
  };
}

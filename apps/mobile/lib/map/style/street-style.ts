import { MAX_TILE_ZOOM } from '@pet-friends/core/map-tiles';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColours } from '@/theme/map-colours';
import { areaLayers } from './areas';
import { nameLayers } from './names';
import { TILE_SOURCE } from './parts';
import { wayLayers } from './ways';

/** Our own tiles, or the operator's pictures. The address has `{z}`, `{x}` and `{y}`. */
export interface Tiles {
  format: 'vector' | 'raster';
  address: string;
}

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

export function streetStyle({ format, address }: Tiles, colours: MapColours): StyleSpecification {
  const ground: LayerSpecification = {
    id: 'ground',
    type: 'background',
    paint: { 'background-color': colours.ground },
  };
  if (format === 'raster') {
    const tiles = ['a', 'b', 'c'].map((host) => address.replace('{s}', host).replace('{r}', ''));
    return {
      version: 8,
      sources: { pictures: { type: 'raster', tiles, tileSize: 256, maxzoom: 19 } },
      layers: [ground, { id: 'pictures', type: 'raster', source: 'pictures' }],
    };
  }
  return {
    version: 8,
    sources: {
      [TILE_SOURCE]: { type: 'vector', tiles: [address], maxzoom: MAX_TILE_ZOOM },
      [PINS_SOURCE]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      ground,
      ...areaLayers(colours),
      ...wayLayers(colours),
      ...nameLayers(colours),
      UNDER_PINS,
    ],
  };
}

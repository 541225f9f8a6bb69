import { TILE_LAYERS, type TileKind, type TileLayer } from '@pet-friends/core/map-tiles';
import type { ExpressionSpecification as Expression } from 'maplibre-gl';

export const TILE_SOURCE = 'city';

export function isKind<Layer extends TileLayer>(...kinds: TileKind<Layer>[]): Expression {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

/** What a style layer draws: some kinds of a tile layer, or all of them. */
export function drawn<Layer extends TileLayer>(
  layer: Layer,
  kinds = Object.keys(TILE_LAYERS[layer]) as TileKind<Layer>[],
): { source: string; 'source-layer': Layer; filter: Expression } {
  return { source: TILE_SOURCE, 'source-layer': layer, filter: isKind<Layer>(...kinds) };
}

/** A value that glides between those given for whole zooms, growing as the ground does. */
export function byZoom(stops: Record<number, number | string | Expression>): Expression {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...pairs] as Expression;
}

export function byKind(values: Record<string, string>): Expression {
  return ['match', ['get', 'kind'], ...Object.entries(values).flat(), 'transparent'] as never;
}

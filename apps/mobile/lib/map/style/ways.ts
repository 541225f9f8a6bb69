import type { TileKind } from '@pet-friends/core/map-tiles';
import type { ExpressionSpecification as Expression, LayerSpecification } from 'maplibre-gl';
import type { MapColours } from '@/theme/map-colours';
import { byZoom, drawn, isKind } from './parts';

type Road = TileKind<'roads'>;

const ROADS: Road[] = ['service', 'pedestrian', 'street', 'secondary', 'primary', 'motorway'];
const EDGED_FROM_ZOOM = 12;
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
const IS_MAIN = isKind<'roads'>('motorway', 'primary', 'secondary');
const IS_TUNNEL: Expression = ['==', ['get', 'level'], 'tunnel'];

/** By zoom, in the order of `ROADS`. */
const WIDTHS = {
  8: [0, 0, 0, 0, 0.4, 0.7],
  11: [0, 0.4, 0.4, 0.9, 1.3, 1.6],
  12: [0, 0.8, 0.8, 1.7, 2.2, 2.6],
  13: [0, 1.5, 1.5, 2.6, 3.2, 3.6],
  14: [0.8, 2, 2.4, 3.8, 4.6, 5],
  17: [4.5, 10, 12, 17, 20, 20],
  19: [15, 34, 42, 58, 68, 68],
};

function roadWidth(edge: number): Expression {
  const stops = Object.entries(WIDTHS).map(([zoom, widths]) => {
    const extra = Number(zoom) >= EDGED_FROM_ZOOM ? 2 * edge : 0;
    const cases = widths.flatMap((width, index) => [ROADS[index], width + extra]);
    return [zoom, ['match', ['get', 'kind'], ...cases, 0]];
  });
  return byZoom(Object.fromEntries(stops));
}

function onTheSurface(...kinds: Road[]): ReturnType<typeof drawn> {
  const roads = drawn('roads', kinds);
  return { ...roads, filter: ['all', roads.filter, ['!', IS_TUNNEL]] };
}

function roadLayers(colours: MapColours): LayerSpecification[] {
  const minor: Expression = [
    'case',
    isKind<'roads'>('pedestrian'),
    colours.pedestrian,
    colours.street,
  ];
  return [
    {
      id: 'tunnels',
      type: 'line',
      ...drawn('roads'),
      filter: ['all', IS_MAIN, IS_TUNNEL],
      paint: { 'line-color': colours.farStreet, 'line-width': roadWidth(0), 'line-opacity': 0.35 },
    },
    {
      id: 'road-edges',
      type: 'line',
      ...onTheSurface(...ROADS),
      minzoom: EDGED_FROM_ZOOM,
      layout: ROUND,
      paint: {
        'line-color': ['case', IS_MAIN, colours.mainRoadEdge, colours.streetEdge],
        'line-width': roadWidth(0.6),
      },
    },
    {
      id: 'roads',
      type: 'line',
      ...onTheSurface(...ROADS),
      layout: { ...ROUND, 'line-sort-key': ['index-of', ['get', 'kind'], ['literal', ROADS]] },
      paint: {
        'line-color': [
          'step',
          ['zoom'],
          ['case', IS_MAIN, colours.farMainRoad, colours.farStreet],
          EDGED_FROM_ZOOM,
          ['case', IS_MAIN, colours.mainRoad, minor],
        ],
        'line-width': roadWidth(0),
      },
    },
  ];
}

function footpathLayers(colours: MapColours): LayerSpecification[] {
  return [
    {
      id: 'path-beds',
      type: 'line',
      ...onTheSurface('path', 'steps'),
      minzoom: 15,
      layout: ROUND,
      paint: { 'line-color': colours.pathBed, 'line-width': byZoom({ 15: 2, 17: 5, 19: 12 }) },
    },
    {
      id: 'paths',
      type: 'line',
      ...onTheSurface('path'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colours.path,
        'line-width': byZoom({ 13: 0.6, 15: 1.1, 17: 1.6, 19: 2.6 }),
        'line-opacity': byZoom({ 13: 0.55, 16: 0.9 }),
        'line-dasharray': [2.5, 1.5],
      },
    },
    {
      id: 'steps',
      type: 'line',
      ...onTheSurface('steps'),
      minzoom: 15,
      paint: {
        'line-color': colours.path,
        'line-width': byZoom({ 15: 2, 17: 4.5, 19: 10 }),
        'line-opacity': 0.8,
        'line-dasharray': [0.25, 0.35],
      },
    },
  ];
}

/** Pavements, rail and roads, and over them all the footpaths. */
export function wayLayers(colours: MapColours): LayerSpecification[] {
  return [
    {
      id: 'sidewalks',
      type: 'line',
      ...onTheSurface('sidewalk'),
      minzoom: 16,
      paint: { 'line-color': colours.sidewalk, 'line-width': byZoom({ 16: 0.7, 19: 2 }) },
    },
    ...roadLayers(colours),
    {
      id: 'rail',
      type: 'line',
      ...drawn('rail'),
      filter: ['!', IS_TUNNEL],
      paint: {
        'line-color': colours.rail,
        'line-width': byZoom({ 10: 0.5, 14: 0.8, 18: 2 }),
        'line-opacity': ['case', isKind<'rail'>('tram'), 0.45, 1],
      },
    },
    ...footpathLayers(colours),
  ];
}

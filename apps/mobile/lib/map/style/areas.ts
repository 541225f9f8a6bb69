import type { TileKind } from '@pet-friends/core/map-tiles';
import type { LayerSpecification } from 'maplibre-gl';
import type { MapColours } from '@/theme/map-colours';
import { byKind, byZoom, drawn } from './parts';

type DogArea = TileKind<'dog_areas'>;

/** Each is also the name of its pattern. Bans lie on top: a playground within an off-leash wood. */
const DOG_AREAS: DogArea[] = ['off_leash', 'dog_park', 'no_dogs'];

function dogAreaLayers(kind: DogArea, { dogAreas }: MapColours): LayerSpecification[] {
  const area = drawn('dog_areas', [kind]);
  const { fill, ink } = dogAreas[kind];
  return [
    { id: kind, type: 'fill', ...area, paint: { 'fill-color': fill, 'fill-opacity': 0.85 } },
    { id: `${kind}-pattern`, type: 'fill', ...area, minzoom: 14, paint: { 'fill-pattern': kind } },
    {
      id: `${kind}-edge`,
      type: 'line',
      ...area,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': ink,
        'line-width': byZoom({ 11: 0.5, 14: 1, 17: 1.6 }),
        'line-opacity': kind === 'no_dogs' ? 0.55 : 0.9,
      },
    },
  ];
}

/** Land, water, the areas that matter to a dog, and buildings. */
export function areaLayers(colours: MapColours): LayerSpecification[] {
  return [
    { id: 'land', type: 'fill', ...drawn('land'), paint: { 'fill-color': byKind(colours.land) } },
    ...DOG_AREAS.flatMap((kind) => dogAreaLayers(kind, colours)),
    { id: 'water', type: 'fill', ...drawn('water'), paint: { 'fill-color': colours.water } },
    {
      id: 'waterways',
      type: 'line',
      ...drawn('waterways'),
      filter: ['!=', ['get', 'level'], 'tunnel'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colours.water, 'line-width': byZoom({ 9: 0.8, 14: 2, 18: 6 }) },
    },
    {
      id: 'structures',
      type: 'fill',
      ...drawn('structures'),
      paint: { 'fill-color': colours.ground },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...drawn('buildings'),
      paint: {
        'fill-color': colours.building,
        'fill-opacity': byZoom({ 13: 0.35, 15: 1 }),
        'fill-outline-color': byZoom({ 14: colours.building, 16: colours.buildingEdge }),
      },
    },
  ];
}

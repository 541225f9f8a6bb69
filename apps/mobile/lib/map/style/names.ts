import type { SymbolLayerSpecification as NameLayer } from 'maplibre-gl';
import type { MapColours } from '@/theme/map-colours';
import { byZoom, drawn } from './parts';

/** The app's own faces. With no `glyphs` address, MapLibre draws names from the page's fonts. */
export const MAP_FACES = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

const STRONG = { 'text-font': [MAP_FACES.strong] };
const ALONG_THE_WAY = {
  'symbol-placement': 'line',
  'symbol-spacing': 220,
  'text-max-angle': 32,
  'text-padding': 3,
} as const;

/** A town's name steps aside for a pin, where another would be left out. */
const MAY_SHIFT: NameLayer['layout'] = {
  'text-variable-anchor': ['center', 'bottom'],
  'text-radial-offset': 1.8,
  'text-padding': 6,
};

type Naming = [
  id: string,
  ink: keyof MapColours['names'],
  from: ReturnType<typeof drawn> & { minzoom?: number; maxzoom?: number },
  layout: NameLayer['layout'],
];

/** Where names compete for room, a later row wins. */
const NAMINGS: Naming[] = [
  ['house', 'faint', { ...drawn('house_numbers'), minzoom: 17 }, { 'text-size': 10 }],
  ['landmark', 'faint', { ...drawn('labels', ['landmark']), minzoom: 15.5 }, { 'text-size': 11 }],
  [
    'path',
    'street',
    { ...drawn('roads', ['path', 'steps', 'service']), minzoom: 16 },
    { ...ALONG_THE_WAY, 'text-size': 10.5 },
  ],
  [
    'street',
    'street',
    { ...drawn('roads', ['street', 'pedestrian']), minzoom: 13.4 },
    { ...ALONG_THE_WAY, 'text-size': byZoom({ 14: 10, 18: 13 }) },
  ],
  [
    'road',
    'street',
    { ...drawn('roads', ['motorway', 'primary', 'secondary']), minzoom: 12.5 },
    { ...ALONG_THE_WAY, 'text-size': byZoom({ 13: 10, 18: 14 }) },
  ],
  ['river', 'water', { ...drawn('waterways'), minzoom: 12 }, { ...ALONG_THE_WAY, 'text-size': 12 }],
  ['square', 'street', { ...drawn('labels', ['square']), minzoom: 15 }, { 'text-size': 11.5 }],
  ['water', 'water', drawn('labels', ['water']), { 'text-size': 12, 'text-letter-spacing': 0.06 }],
  [
    'station',
    'station',
    { ...drawn('labels', ['station']), minzoom: 13 },
    { 'icon-image': 'station', 'text-size': 11, 'text-anchor': 'top', 'text-offset': [0, 0.75] },
  ],
  [
    'park',
    'park',
    drawn('labels', ['park']),
    { ...STRONG, 'text-size': byZoom({ 12: 10.5, 17: 13 }) },
  ],
  [
    'district',
    'district',
    { ...drawn('labels', ['district', 'neighbourhood', 'village']), maxzoom: 16 },
    {
      ...STRONG,
      'text-size': byZoom({ 11: 10, 15: 12 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
    },
  ],
  [
    'town',
    'town',
    { ...drawn('labels', ['city', 'town']), maxzoom: 13.5 },
    { ...STRONG, ...MAY_SHIFT, 'text-size': byZoom({ 6: 12, 12: 18 }) },
  ],
];

export function nameLayers({ names, ground, water }: MapColours): NameLayer[] {
  return NAMINGS.map(([id, ink, from, layout]) => ({
    id: `${id}-names`,
    type: 'symbol',
    ...from,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FACES.regular],
      'text-max-width': 8,
      'text-padding': 8,
      ...layout,
    },
    paint: {
      'text-color': names[ink],
      'text-halo-color': ink === 'water' ? water : ground,
      'text-halo-width': 1.3,
    },
  }));
}

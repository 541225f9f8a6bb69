import type { OsmElement } from '@/import/readers/osm-element';
import { toOverpass, toPbf, toXml } from './osm-files';
import { csv } from './support';

export const CAFE_TAGS = {
  name: 'Café Léo',
  address: '4 Elm Road, Upton',
  phone: '555 0100',
  website: 'leo.example',
  opening_hours: 'Mo-Fr 08:00-18:00',
  dog: 'leashed',
  rating: '4.5',
};
type CafeTags = Record<string, string>;

export function elementsWith(tags: CafeTags): OsmElement[] {
  return [
    { type: 'node', id: 1, lat: 48.5, lon: 2.5, tags: { amenity: 'cafe', ...tags } },
    { type: 'node', id: 2, lat: 48.51, lon: 2.51 },
    { type: 'way', id: 3, refs: [1, 2], tags: { leisure: 'dog_park' } },
    { type: 'relation', id: 4, members: [{ type: 'way', ref: 3 }], tags: { shop: 'pet' } },
  ];
}

function toGeoJson(tags: CafeTags) {
  const ring = [
    [2.5, 48.5],
    [2.51, 48.51],
  ];
  const features = [
    {
      id: 'node/1',
      properties: { amenity: 'cafe', ...tags },
      geometry: { type: 'Point', coordinates: ring[0] },
    },
    { properties: { leisure: 'dog_park' }, geometry: { type: 'Polygon', coordinates: [ring] } },
  ];
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function toCsv(tags: CafeTags) {
  const cells = Object.values(tags).map((text) => `"${text.replaceAll('"', '""')}"`);
  const header = `category,lat,lon,${Object.keys(tags)}`;
  return csv(header, `cafe,48.5,2.5,${cells}`, 'dog_park,48.505,2.505');
}

/** Each writes a café with the given tags, and a dog park. */
export const FORMATS = {
  CSV: toCsv,
  GeoJSON: toGeoJson,
  'Overpass JSON': (tags: CafeTags) => toOverpass(elementsWith(tags)),
  'OSM XML': (tags: CafeTags) => toXml(elementsWith(tags)),
  PBF: (tags: CafeTags) => toPbf(elementsWith(tags)),
};

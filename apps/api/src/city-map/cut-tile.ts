import { gzipSync } from 'node:zlib';
import {
  MAX_TILE_ZOOM,
  TILE_LAYERS,
  type Bounds,
  type TileLayer,
  type TileProperties,
} from '@pet-friends/core/map-tiles';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import vtPbf from 'vt-pbf';
import type { MapFeature } from './bundles';
import {
  boundsOf,
  encloses,
  firstOf,
  fromWorld,
  overlaps,
  signedAreaOf,
  worldX,
  worldY,
  type Line,
  type Point,
  type Polygon,
} from './geometry';
import { joinLines } from './join-lines';
import { featuresIn, type MapFile } from './map-file';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

const EXTENT = 4096;
/** Drawn beyond the tile's edge, so that wide lines have no seams. */
const MARGIN = 64;
/** Half a pixel. The deepest tiles are enlarged, so they are not simplified. */
const TOLERANCE = 4;
const FIRST_ZOOM_WITH_ROAD_NAMES = 12;
const NAMED_ONCE = new Set(['city', 'town', 'village', 'district', 'neighbourhood']);

/** The format's own numbers. */
const [POINT, LINE, AREA] = [1, 2, 3];
const GEOMETRY_TYPES: Partial<Record<TileLayer, number>> = {
  labels: POINT,
  house_numbers: POINT,
  roads: LINE,
  rail: LINE,
  waterways: LINE,
};

interface TileFeature {
  type: number;
  tags: TileProperties;
  geometry: Line | Line[];
}

interface Frame {
  zoom: number;
  /** With the margin. */
  bounds: Bounds;
  /** In the tile's own units. */
  draw(line: Line): Line;
}

function frameOf({ z, x, y }: TileAddress): Frame {
  const tiles = 2 ** z;
  const margin = MARGIN / EXTENT;
  const project = (point: Point): { x: number; y: number } => ({
    x: Math.round((worldX(point[0]) * tiles - x) * EXTENT),
    y: Math.round((worldY(point[1]) * tiles - y) * EXTENT),
  });
  return {
    zoom: z,
    bounds: [
      ...fromWorld((x - margin) / tiles, (y + 1 + margin) / tiles),
      ...fromWorld((x + 1 + margin) / tiles, (y - margin) / tiles),
    ],
    draw(line) {
      const points = line.map(project);
      const drawn: Line = [];
      let last: Point | undefined;
      for (const point of z < MAX_TILE_ZOOM ? simplify(points, TOLERANCE) : points) {
        if (point.x !== last?.[0] || point.y !== last[1]) drawn.push((last = [point.x, point.y]));
      }
      return drawn;
    },
  };
}

/** The encoder would write an undefined property in a way that MapLibre refuses. */
function tagsOf({ kind, name, level }: TileProperties): TileProperties {
  const tags: TileProperties = { kind };
  if (name) tags.name = name;
  if (level) tags.level = level;
  return tags;
}

function drawRing(ring: Line, isHole: boolean, frame: Frame): Line | undefined {
  const bounds = boundsOf([ring]);
  if (!overlaps(bounds, frame.bounds)) return undefined;
  const inside = encloses(frame.bounds, bounds) ? ring : clipPolygon(ring, frame.bounds);
  if (inside.length < 3) return undefined;
  const drawn = frame.draw([...inside, firstOf(inside)]);
  const area = signedAreaOf(drawn);
  if (area === 0) return undefined;
  // A reader tells a hole from an outer ring by its direction.
  return area < 0 === isHole ? drawn : drawn.reverse();
}

function drawPolygon([outer = [], ...holes]: Polygon, frame: Frame): Line[] {
  const drawn = drawRing(outer, false, frame);
  if (!drawn) return [];
  return [drawn, ...holes.map((hole) => drawRing(hole, true, frame)).filter((ring) => !!ring)];
}

/** A street comes in many short ways, and its name fits only on their whole length. */
function drawLines(features: MapFeature[], frame: Frame): TileFeature[] {
  const alike = new Map<string, { tags: TileProperties; lines: Line[] }>();
  for (const feature of features) {
    const name = frame.zoom >= FIRST_ZOOM_WITH_ROAD_NAMES ? feature.name : undefined;
    const key = `${feature.kind} ${feature.level} ${name ?? ''}`;
    const group = alike.get(key) ?? { tags: tagsOf({ ...feature, name }), lines: [] };
    alike.set(key, group);
    const isWhole = encloses(frame.bounds, feature.bounds);
    for (const line of feature.parts[0] ?? []) {
      group.lines.push(...(isWhole ? [line] : clipPolyline(line, frame.bounds)));
    }
  }
  return [...alike.values()].map(({ tags, lines }) => ({
    type: LINE,
    tags,
    geometry: joinLines(lines)
      .map(frame.draw)
      .filter((line) => line.length > 1),
  }));
}

/** A town is often mapped both as a point and as an area. */
function withoutRepeats(labels: MapFeature[]): MapFeature[] {
  const names = new Set<string | undefined>();
  return labels.filter(
    ({ kind, name }) => !NAMED_ONCE.has(kind) || names.size < names.add(name).size,
  );
}

function drawLayer(layer: TileLayer, features: MapFeature[], frame: Frame): TileFeature[] {
  const type = GEOMETRY_TYPES[layer] ?? AREA;
  if (type === LINE) return drawLines(features, frame);
  features.sort((a, b) => b.rank - a.rank);
  return (layer === 'labels' ? withoutRepeats(features) : features).map((feature) => ({
    type,
    tags: tagsOf(feature),
    geometry:
      type === POINT
        ? frame.draw(feature.parts.flat(2))
        : feature.parts.flatMap((polygon) => drawPolygon(polygon, frame)),
  }));
}

export function boundsOfTile(address: TileAddress): Bounds {
  return frameOf(address).bounds;
}

/** A gzipped Mapbox Vector Tile, unless there is nothing to draw. */
export function cutTile(files: MapFile[], address: TileAddress): Uint8Array | undefined {
  const frame = frameOf(address);
  const layers = (Object.keys(TILE_LAYERS) as TileLayer[]).flatMap((layer) => {
    const found = files.flatMap((file) => featuresIn(file, layer, frame.bounds, frame.zoom));
    const features = drawLayer(layer, found, frame).filter(({ geometry }) => geometry.length > 0);
    return features.length > 0 ? [[layer, { features }] as const] : [];
  });
  if (layers.length === 0) return undefined;
  // The library's typings ask for a whole index, but it reads only a tile's features.
  const tile = Object.fromEntries(layers) as unknown as Parameters<typeof vtPbf.fromGeojsonVt>[0];
  return gzipSync(vtPbf.fromGeojsonVt(tile, { version: 2, extent: EXTENT }));
}

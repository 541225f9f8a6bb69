import {
  MAX_TILE_ZOOM,
  TILE_LAYERS,
  type Bounds,
  type TileKind,
} from '@pet-friends/core/map-tiles';
import { clipPolygon } from 'lineclip';
import type { MapFeature } from '@/city-map/bundles';
import {
  boundsOf,
  intersectionOf,
  middleOf,
  unionOf,
  worldY,
  type Line,
  type Point,
  type Polygon,
} from '@/city-map/geometry';
import type { MapFile } from '@/city-map/map-file';
import type { Tags } from '../tags';
import { createBundleWriter } from './bundle-writer';
import { isSideLine, levelOf, type Drawn } from './drawn-kinds';
import { seaWithin } from './sea';

/** Stores what the tiles are cut from, each thing with the zoom at which it first appears. */
export interface Drawing {
  addLines(drawn: Drawn, lines: Line[], tags: Tags, name?: string): void;
  addArea(drawn: Drawn, polygons: Polygon[], name?: string): void;
  addLabel(kind: TileKind<'labels'>, name: string, at: Point, rank: number, area?: Bounds): void;
  addHouseNumber(number: string, at: Point): void;
  addCoastlines(lines: Line[]): void;
  /** Returns where there are streets. Long ways reach beyond the area that the file has `stated`. */
  finish(stated: Bounds | undefined): Bounds | undefined;
}

const TILE_PIXELS = 512;
/** How wide an area must be on screen before it is drawn, or named. */
const MIN_PIXELS = { area: 3, building: 8, label: 36 };
const FIRST_ZOOM_OF_SIDE_LINES = 13;
const MAX_PIECE_POINTS = 4000;
const OVERLAP_DEGREES = 0.0005;

function firstZoomOf([layer, kind]: Drawn): number {
  return (TILE_LAYERS[layer] as Record<string, number>)[kind] ?? MAX_TILE_ZOOM;
}

/** As a share of the world's width. */
function sizeOf([west, south, east, north]: Bounds): number {
  return Math.sqrt(((east - west) / 360) * (worldY(south) - worldY(north)));
}

function zoomToSee(size: number, pixels: number): number {
  return Math.min(MAX_TILE_ZOOM, Math.ceil(Math.log2(pixels / TILE_PIXELS / size)));
}

/** A sea can have millions of points, which every tile in it would read. Pieces overlap, to hide seams. */
function inPieces(polygon: Polygon): Polygon[] {
  const points = polygon.reduce((sum, ring) => sum + ring.length, 0);
  if (points <= MAX_PIECE_POINTS) return [polygon];
  const bounds = boundsOf(polygon);
  const [west, south, east, north] = bounds;
  if (Math.max(east - west, north - south) < 360 / 2 ** MAX_TILE_ZOOM) return [polygon];
  const [lon, lat] = middleOf(bounds);
  const isWide = east - west > north - south;
  const halves: Bounds[] = [
    isWide
      ? [west, south, lon + OVERLAP_DEGREES, north]
      : [west, south, east, lat + OVERLAP_DEGREES],
    isWide ? [lon, south, east, north] : [west, lat, east, north],
  ];
  return halves.flatMap((half) => {
    const rings = polygon.map((ring) => clipPolygon(ring, half));
    if (!rings[0]?.length) return [];
    return inPieces(rings.filter((ring) => ring.length > 0));
  });
}

export function createDrawing(file: MapFile): Drawing {
  const writer = createBundleWriter(file);
  const coastlines: Line[] = [];
  let streets: Bounds | undefined;

  function add(drawn: Drawn, earliest: number, feature: Omit<MapFeature, 'kind'>): void {
    const { name, level, rank, bounds, parts } = feature;
    const zoom = Math.max(earliest, firstZoomOf(drawn));
    writer.add(drawn[0], zoom, { kind: drawn[1], name, level, rank, bounds, parts });
  }

  function addPoint(drawn: Drawn, earliest: number, name: string, at: Point, rank: number): void {
    add(drawn, earliest, { name, rank, bounds: [at[0], at[1], at[0], at[1]], parts: [[[at]]] });
  }

  function addArea(drawn: Drawn, polygons: Polygon[], name?: string): void {
    if (polygons.length === 0) return;
    const bounds = boundsOf(polygons.map((rings) => rings[0] as Line));
    const size = sizeOf(bounds);
    const pixels = drawn[0] === 'buildings' ? MIN_PIXELS.building : MIN_PIXELS.area;
    const earliest = zoomToSee(size, pixels);
    if (drawn[0] !== 'water')
      return add(drawn, earliest, { name, rank: size, bounds, parts: polygons });
    for (const piece of polygons.flatMap(inPieces)) {
      add(drawn, earliest, { name, rank: size, bounds: boundsOf(piece), parts: [piece] });
    }
  }

  return {
    addArea,
    addLines(drawn, pieces, tags, name) {
      const lines = pieces.filter((line) => line.length > 1);
      if (lines.length === 0) return;
      const bounds = boundsOf(lines);
      if (drawn[0] === 'roads') streets = unionOf(streets, bounds);
      const earliest = isSideLine(tags) ? FIRST_ZOOM_OF_SIDE_LINES : 0;
      add(drawn, earliest, { name, level: levelOf(tags), rank: 0, bounds, parts: [lines] });
    },
    addLabel(kind, name, at, rank, area) {
      const needsRoom = kind === 'park' || kind === 'water';
      const earliest = needsRoom ? zoomToSee(area ? sizeOf(area) : 0, MIN_PIXELS.label) : 0;
      addPoint(['labels', kind], earliest, name, at, rank);
    },
    addHouseNumber: (number, at) => addPoint(['house_numbers', 'house_number'], 0, number, at, 0),
    addCoastlines: (lines) => void coastlines.push(...lines),
    finish(stated) {
      const mapped = coastlines.length > 0 ? unionOf(streets, boundsOf(coastlines)) : streets;
      const covered = stated ?? mapped;
      const seas = covered ? seaWithin(covered, coastlines.splice(0)) : [];
      for (const sea of seas) addArea(['water', 'sea'], [sea]);
      writer.flush();
      if (!streets) return undefined;
      return seas.length > 0 ? covered : ((stated && intersectionOf(stated, streets)) ?? streets);
    },
  };
}

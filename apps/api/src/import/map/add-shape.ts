import type { AmenityKind } from '@pet-friends/contracts/city-map';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import {
  asOneLine,
  boundsOf,
  extentOf,
  firstOf,
  lastOf,
  middleOf,
  type Line,
  type Point,
  type Polygon,
} from '@/city-map/geometry';
import { pointAt } from '../readers/osm-element';
import { polygonsOf } from '../readers/osm-rings';
import type { Shape } from '../readers/osm-shapes';
import type { Tags } from '../tags';
import { amenityKindsOf } from './amenity-kinds';
import type { Drawing } from './drawing';
import { areaOf, dogAreaOf, lineOf } from './drawn-kinds';
import type { Gazetteer } from './gazetteer';
import { fameOf, namedKindOf, nameIn, otherNamesIn, tierOfBoundary } from './named-kinds';

export interface MapParts {
  drawing: Drawing;
  gazetteer: Gazetteer;
  addAmenity(kind: AmenityKind, at: Point): void;
}

/** A building or a statue is labelled only if it is at least this well known. */
const FAMOUS = 0.5;
/** About ten metres. */
const BOUNDARY_TOLERANCE_DEGREES = 1e-4;

export function isAreaRelation(tags: Tags): boolean {
  return tags.type === 'multipolygon' || tierOfBoundary(tags) !== undefined;
}

/** A point well inside the largest part, where the middle of its bounds may be in a hole or a bay. */
function heartOf(polygons: Polygon[]): Point {
  const sized = polygons.map((polygon) => ({ polygon, extent: extentOf(boundsOf(polygon)) }));
  const { polygon, extent } = sized.reduce((best, one) => (one.extent > best.extent ? one : best));
  const [lon, lat] = polylabel(polygon, Math.max(1e-5, Math.sqrt(extent) / 10));
  return [lon, lat];
}

function pointsAlong(lines: Line[]): Point[] {
  const line = asOneLine(lines);
  return [line[line.length >> 1] as Point, firstOf(line), lastOf(line)];
}

/** Returns the shape's polygons, if it is drawn as an area. */
function draw(drawing: Drawing, shape: Shape, name?: string): Polygon[] | undefined {
  const { type, tags, lines, isClosed } = shape;
  if (tags.natural === 'coastline') drawing.addCoastlines(lines);
  const area = areaOf(tags, isClosed || type === 'relation');
  const line = type === 'way' && tags.area !== 'yes' && lineOf(tags);
  if (line) drawing.addLines(line, lines, tags, line[0] === 'rail' ? undefined : name);
  const dogArea = dogAreaOf(tags, area);
  if (!area && !dogArea) return undefined;
  const polygons = polygonsOf(shape);
  if (area) drawing.addArea(area, polygons, area[1] === 'square' ? name : undefined);
  if (dogArea) drawing.addArea(dogArea, polygons, name);
  return polygons;
}

/** Every location is tested against the boundaries around it, which have thousands of points. */
function coarsened(ring: Line): Line {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, BOUNDARY_TOLERANCE_DEGREES, true).map(({ x, y }) => [x, y]);
}

function addBoundary({ gazetteer }: MapParts, shape: Shape, name: string): void {
  const tier = tierOfBoundary(shape.tags);
  // A boundary that is cut off would be closed in the wrong place.
  const polygons = tier && shape.isWhole ? polygonsOf(shape) : [];
  if (!tier || polygons.length === 0) return;
  const seat = heartOf(polygons);
  gazetteer.addRegion({ name, tier, seat, reachM: 0, rings: polygons.flat().map(coarsened) });
  const kind = tier === 'town' ? 'city' : 'district';
  gazetteer.addMention({ name, kind, weight: 1.4, points: [seat] });
}

function addName(parts: MapParts, shape: Shape, name: string, at: Point, area?: Polygon[]): void {
  const { type, tags, lines } = shape;
  const named = namedKindOf(tags);
  if (!named || (named.kind === 'street' && type === 'node')) return;
  const otherNames = otherNamesIn(tags);
  const fame = fameOf(tags, otherNames);
  const weight = named.weight + fame;
  const isLine = !area?.length && named.kind === 'street' && lines.length > 0;
  const isSquare = !isLine && named.kind === 'street' && tags.highway === 'pedestrian';
  const seat = area?.length && !tags.building ? heartOf(area) : at;
  const points = isLine ? pointsAlong(lines) : [seat];
  const kind = isSquare ? 'square' : named.kind;
  parts.gazetteer.addMention({ name, kind, weight, points, otherNames });
  if (named.region) parts.gazetteer.addRegion({ name, seat, ...named.region });

  const isSight = kind === 'landmark' && fame >= FAMOUS;
  const label = isSquare ? 'square' : (named.label ?? (isSight ? 'landmark' : undefined));
  if (label) parts.drawing.addLabel(label, name, seat, weight, area && boundsOf(lines));
}

/** Puts on the map whatever an element means to it. */
export function addShape(parts: MapParts, shape: Shape): void {
  const { type, tags, position, lines } = shape;
  const name = nameIn(tags);
  const isArea = type === 'relation' && isAreaRelation(tags);
  const hasLines = lines.length > 0 && (type === 'way' || isArea);
  const area = hasLines ? draw(parts.drawing, shape, name) : undefined;

  const number = nameIn(tags, 'addr:housenumber');
  const amenities = amenityKindsOf(tags);
  if (!name && !number && amenities.length === 0) return;
  const at = hasLines ? middleOf(boundsOf(lines)) : pointAt(position?.lon, position?.lat);
  if (!at) return;
  for (const kind of amenities) parts.addAmenity(kind, at);
  if (name) addName(parts, shape, name, at, area);
  if (name && isArea) addBoundary(parts, shape, name);
  if (number) parts.gazetteer.addAddress(tags, number, at);
  // A shop repeats the number of the house that it is in.
  if (number && (!name || tags.building)) parts.drawing.addHouseNumber(number, at);
}

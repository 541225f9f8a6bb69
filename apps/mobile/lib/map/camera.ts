import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { wrapDegrees } from '@pet-friends/core/outline';
import type { Box } from '@pet-friends/core/pin-grid';
import { eastwardScale, type MapArea } from './geometry';

// Web Mercator, north up, as every map here draws it.

export const ZOOM = { least: 2, most: 19 };
/** The world's width at zoom 0. */
const WORLD_POINTS = 512;

export interface Camera {
  centre: LatLon;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map has in view. */
export type Viewport = Camera & Size;

/** Points from the map's top left corner. */
export interface Point {
  x: number;
  y: number;
}

const worldWidth = (zoom: number): number => WORLD_POINTS * 2 ** zoom;
/** In widths of the world, from the equator. */
const northing = (lat: number): number =>
  Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);

export function toScreen({ centre, zoom, width, height }: Viewport, { lat, lon }: LatLon): Point {
  return {
    x: width / 2 + (wrapDegrees(lon - centre.lon) / 360) * worldWidth(zoom),
    y: height / 2 + (northing(centre.lat) - northing(lat)) * worldWidth(zoom),
  };
}

export function toGround({ centre, zoom, width, height }: Viewport, { x, y }: Point): LatLon {
  const north = northing(centre.lat) - (y - height / 2) / worldWidth(zoom);
  return {
    lat: Math.atan(Math.sinh(2 * Math.PI * north)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(centre.lon + ((x - width / 2) / worldWidth(zoom)) * 360),
  };
}

/** The camera after the ground has been pushed right and down by so many points. */
export function panned({ centre, zoom }: Camera, right: number, down: number): Camera {
  return { centre: toGround({ centre, zoom, width: 0, height: 0 }, { x: -right, y: -down }), zoom };
}

export function zoomedTo(centre: LatLon, zoom: number): Camera {
  return { centre, zoom: Math.min(ZOOM.most, Math.max(ZOOM.least, zoom)) };
}

/** Of longitude, from the view's left edge to its right. */
export function degreesAcross({ zoom, width }: Viewport): number {
  return (360 * width) / worldWidth(zoom);
}

/** The zoom at which so many degrees of longitude fill this width. */
export function zoomAcross(degrees: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_POINTS * Math.abs(degrees)));
}

export function metresPerPoint({ centre, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * eastwardScale(centre.lat)) / worldWidth(zoom);
}

/** The closest camera that has the whole area in view. */
export function cameraOver({ centre, radiusM }: MapArea, { width, height }: Size): Camera {
  const wanted = (2 * radiusM) / Math.min(width, height);
  return zoomedTo(centre, Math.log2(metresPerPoint({ centre, zoom: 0 }) / wanted));
}

/** The circle that reaches the view's corners. */
export function areaInView(view: Viewport): MapArea {
  const radiusM = (Math.hypot(view.width, view.height) / 2) * metresPerPoint(view);
  return { centre: view.centre, radiusM };
}

/** Across longitude 180, `west` is greater than `east`. */
export function boxInView(view: Viewport): Box {
  const { lat: north, lon: west } = toGround(view, { x: 0, y: 0 });
  const { lat: south, lon: east } = toGround(view, { x: view.width, y: view.height });
  return { west, south, east, north };
}

/** Whether a move from one to the other would shift nothing by as much as a point. */
export function isSameCamera(a: Camera, b: Camera): boolean {
  const { x, y } = toScreen({ ...a, width: 0, height: 0 }, b.centre);
  return Math.hypot(x, y) < 1 && Math.abs(a.zoom - b.zoom) < 0.002;
}

export function meetsBounds(box: Box, [west, south, east, north]: Bounds): boolean {
  const sides = [box.west <= east, box.east >= west];
  const meetsAcross = box.west <= box.east ? sides.every(Boolean) : sides.some(Boolean);
  return meetsAcross && box.south <= north && box.north >= south;
}

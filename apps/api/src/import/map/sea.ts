import type { Bounds } from '@pet-friends/core/map-tiles';
import { clipPolyline } from 'lineclip';
import {
  firstOf,
  isRing,
  lastOf,
  signedAreaOf,
  type Line,
  type Point,
  type Polygon,
} from '@/city-map/geometry';
import { joinLines } from '@/city-map/join-lines';
import { gapBetween, nestRings } from '../readers/osm-rings';

/** A point on the box's border. `along` runs clockwise from the north-west corner, 1 for a side. */
interface Landing {
  point: Point;
  along: number;
  gap: number;
}

/** A coast that runs from the border to the border. */
interface Crossing {
  line: Line;
  entry: Landing;
  exit: Landing;
}

function landingOf([x, y]: Point, [west, south, east, north]: Bounds): Landing {
  const [eastward, northward] = [(x - west) / (east - west), (y - south) / (north - south)];
  const sides: Landing[] = [
    { point: [x, north], along: eastward, gap: north - y },
    { point: [east, y], along: 2 - northward, gap: east - x },
    { point: [x, south], along: 3 - eastward, gap: y - south },
    { point: [west, y], along: 3 + northward, gap: x - west },
  ];
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

function cornersOf([west, south, east, north]: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

/** Where a stretch of coast is missing, an end goes on to a start that is nearer than the border. */
function bridgeGaps(coasts: Line[], box: Bounds): Line[] {
  const starts = new Set(coasts.map(firstOf));
  const bridges: Line[] = [];
  for (const coast of coasts) {
    const end = lastOf(coast);
    let shortest = landingOf(end, box).gap;
    let next: Point | undefined;
    for (const start of starts) {
      const gap = gapBetween(end, start);
      if (gap < shortest) [shortest, next] = [gap, start];
    }
    if (!next) continue;
    starts.delete(next);
    bridges.push([end, next]);
  }
  return joinLines([...coasts, ...bridges], { mayTurn: false });
}

/**
 * Along the border, coasts come in and go out by turns. One that was cut off, and so was led to
 * the border by a guess, can break that order and would flood the land. The shortest ones go.
 */
function withoutContradictions(crossings: Crossing[]): Set<Crossing> {
  let ends = crossings
    .flatMap((coast) => [
      { coast, along: coast.entry.along, isEntry: true },
      { coast, along: coast.exit.along, isEntry: false },
    ])
    .sort((a, b) => a.along - b.along);
  for (;;) {
    let worst: Crossing | undefined;
    let before = ends.at(-1);
    for (const end of ends) {
      for (const { coast } of end.isEntry === before?.isEntry ? [before, end] : []) {
        if (!worst || coast.line.length < worst.line.length) worst = coast;
      }
      before = end;
    }
    if (!worst) return new Set(ends.map(({ coast }) => coast));
    ends = ends.filter(({ coast }) => coast !== worst);
  }
}

/** The sea is on a coast's right, so its outline goes on clockwise along the border. */
function closeAlongBorder(coasts: Line[], box: Bounds): Line[] {
  const corners = cornersOf(box);
  const unused = withoutContradictions(
    coasts.map((line) => ({
      line,
      entry: landingOf(firstOf(line), box),
      exit: landingOf(lastOf(line), box),
    })),
  );
  const rings: Line[] = [];
  for (const first of unused) {
    let ring: Line = [];
    let coast = first;
    do {
      const { entry, line, exit } = coast;
      const wayTo = (next: typeof first): number => (next.entry.along - exit.along + 4) % 4;
      coast = [...unused].reduce((nearest, next) =>
        wayTo(next) < wayTo(nearest) ? next : nearest,
      );
      unused.delete(coast);
      ring = ring.concat([entry.point], line, [exit.point]);
      for (let corner = Math.ceil(exit.along); corner < exit.along + wayTo(coast); corner++) {
        ring.push(corners[corner % 4] as Point);
      }
    } while (coast !== first);
    rings.push([...ring, firstOf(ring)]);
  }
  return rings;
}

/** An extract holds the sea only as coastlines, which have the land on their left. */
export function seaWithin(box: Bounds, coastlines: Line[]): Polygon[] {
  const inside = coastlines.flatMap((line) => clipPolyline(line, box));
  const joined = joinLines(inside, { mayTurn: false });
  const loose = joined.filter((line) => !isRing(line));
  const coasts = [...joined.filter(isRing), ...bridgeGaps(loose, box)];
  const rings = coasts.filter(isRing);
  const islands = rings.filter((ring) => signedAreaOf(ring) > 0);
  const seas = [
    ...closeAlongBorder(
      coasts.filter((line) => !isRing(line)),
      box,
    ),
    ...rings.filter((ring) => signedAreaOf(ring) < 0),
  ];
  if (seas.length === 0 && islands.length > 0) seas.push([...cornersOf(box), [box[0], box[3]]]);
  return nestRings(seas, islands);
}

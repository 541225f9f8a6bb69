import { firstOf, isSamePoint, lastOf, toUnits, type Line, type Point } from './geometry';

/** A small integer, which a map finds fastest. Different points may share it. */
const keyOf = (point: Point): number =>
  (Math.imul(toUnits(point[0]), 92_821) + toUnits(point[1])) & 0x3fff_ffff;

/** Joins the lines that meet end to end. Coastlines, whose direction matters, are not turned. */
export function joinLines(lines: Line[], { mayTurn = true } = {}): Line[] {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byEnd = new Map<number, Line[]>();
  for (const line of lines) {
    for (const key of [keyOf(firstOf(line)), keyOf(lastOf(line))]) {
      const meeting = byEnd.get(key);
      if (meeting) meeting.push(line);
      else byEnd.set(key, [line]);
    }
  }

  /** Adds to the chain's end. `nearEnd` is the end by which a line fits without being turned. */
  function extend(chain: Line, nearEnd: (line: Line) => Point): void {
    while (!isSamePoint(firstOf(chain), lastOf(chain))) {
      const end = lastOf(chain);
      const fits = (line: Line): boolean =>
        mayTurn
          ? isSamePoint(firstOf(line), end) || isSamePoint(lastOf(line), end)
          : isSamePoint(nearEnd(line), end);
      const next = byEnd.get(keyOf(end))?.find((line) => unused.has(line) && fits(line));
      if (!next) return;
      unused.delete(next);
      const onward = isSamePoint(firstOf(next), end) ? next : next.toReversed();
      for (const point of onward.slice(1)) chain.push(point);
    }
  }

  const chains: Line[] = [];
  for (const line of unused) {
    unused.delete(line);
    const chain = line.toReversed();
    extend(chain, lastOf);
    extend(chain.reverse(), firstOf);
    chains.push(chain);
  }
  return chains;
}

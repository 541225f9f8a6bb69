import { EXTENT, Rows, type RowRef } from './rows';
import type { Shelf } from './shelf';
import { widened, type Point } from './sphere';
import { WordIndex } from './word-index';

const TILE_CAPACITY = 512;

/** A searchable set of neighbouring venues. */
export class Tile {
  /** The most that an outline here reaches from its venue's point. */
  readonly extentM: number = 0;
  private wordIndex: WordIndex | undefined = undefined;

  constructor(readonly rows: Rows) {
    for (let row = 0; row < rows.count; row += 1) {
      this.extentM = Math.max(this.extentM, rows.get(row, EXTENT));
    }
  }

  /** Built at the first call. */
  words(): WordIndex {
    return (this.wordIndex ??= new WordIndex(this.rows));
  }
}

export interface TileVisitor {
  /** The squared chord beyond which nothing is wanted. It may shrink as the visit goes on. */
  readonly reach: number;
  visit(tile: Tile): void;
}

type Axis = 0 | 1 | 2;

/** Through the venues' mean, across the axis along which they spread most. */
function cutThrough(refs: RowRef[]): { axis: Axis; middle: number } {
  let best = { axis: 0 as Axis, middle: 0, spread: -1 };
  for (const axis of [0, 1, 2] as const) {
    let [sum, least, most] = [0, Infinity, -Infinity];
    for (const { rows, row } of refs) {
      const value = rows.coordinate(row, axis);
      sum += value;
      least = Math.min(least, value);
      most = Math.max(most, value);
    }
    if (most - least > best.spread)
      best = { axis, middle: sum / refs.length, spread: most - least };
  }
  return best;
}

/** A node of a k-d tree: a box that holds one tile of venues or, if they are too many, two halves. */
export class Cell {
  tile: Tile | undefined = undefined;
  private low: Cell | undefined = undefined;
  private high: Cell | undefined = undefined;
  private axis: Axis = 0;
  private middle = 0;
  /** No outline of a venue in this box reaches further out of it. */
  private extentM = 0;

  /** Takes copies of these venues. It yields each leaf as that is done, so the caller can pause. */
  *fill(refs: RowRef[], shelf: Shelf): Generator<Cell> {
    if (refs.length > TILE_CAPACITY) {
      const { axis, middle } = cutThrough(refs);
      const [low, high]: [RowRef[], RowRef[]] = [[], []];
      for (const ref of refs) (ref.rows.coordinate(ref.row, axis) < middle ? low : high).push(ref);
      // Venues on one spot cannot be parted, so their tile grows instead.
      if (low.length > 0 && high.length > 0) {
        [this.axis, this.middle, this.low, this.high] = [axis, middle, new Cell(), new Cell()];
        yield* this.low.fill(low, shelf);
        yield* this.high.fill(high, shelf);
        this.extentM = Math.max(this.low.extentM, this.high.extentM);
        return;
      }
    }
    this.tile = new Tile(Rows.gather(refs, shelf));
    this.extentM = this.tile.extentM;
    yield this;
  }

  /** Becomes a cell that was filled out of sight of searches. */
  adopt(filled: Cell): void {
    Object.assign(this, filled);
  }

  /** The leaf for a venue. The boxes on the way there make room for its outline. */
  leafFor(point: Point, extentM: number): Cell {
    this.extentM = Math.max(this.extentM, extentM);
    const half = point[this.axis] < this.middle ? this.low : this.high;
    return half ? half.leafFor(point, extentM) : this;
  }

  /**
   * Visits the tiles within reach of a point, the nearer half of each box first. `gaps` holds the
   * squared distance from the point to this box along each axis.
   */
  visitFrom(origin: Point, visitor: TileVisitor, gaps: Point): void {
    if (gaps[0] + gaps[1] + gaps[2] > widened(visitor.reach, this.extentM)) return;
    const { low, high, axis, tile } = this;
    if (tile) visitor.visit(tile);
    if (!low || !high) return;
    const offset = origin[axis] - this.middle;
    (offset < 0 ? low : high).visitFrom(origin, visitor, gaps);
    const gapBefore = gaps[axis];
    gaps[axis] = offset * offset;
    (offset < 0 ? high : low).visitFrom(origin, visitor, gaps);
    gaps[axis] = gapBefore;
  }
}

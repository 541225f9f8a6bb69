import type { RowRef } from './rows';
import type { TextStore } from './text-store';
import { widened, type Point } from './sphere';
import { halve, Tile, type Axis } from './tile';

const TILE_CAPACITY = 512;

export interface TileVisitor {
  /** The squared chord beyond which nothing is wanted. It may shrink as the visit goes on. */
  readonly reach: number;
  visit(tile: Tile): void;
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
  *fill(refs: RowRef[], texts: TextStore): Generator<Cell> {
    // Venues on one spot cannot be parted, so their tile grows instead.
    const halves = refs.length > TILE_CAPACITY && halve(refs);
    if (halves) {
      [this.axis, this.middle] = [halves.axis, halves.middle];
      [this.low, this.high] = [new Cell(), new Cell()];
      yield* this.low.fill(halves.low, texts);
      yield* this.high.fill(halves.high, texts);
      this.extentM = Math.max(this.low.extentM, this.high.extentM);
      return;
    }
    this.tile = new Tile(refs, texts);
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

import { Rows, type Entry } from './rows';
import type { Point } from './sphere';
import { WordIndex } from './word-index';

const TILE_CAPACITY = 768;
/** About a metre. Venues on one spot cannot be parted, so their tile grows instead. */
const MAX_DEPTH = 72;

/** A searchable set of neighbouring venues. */
export interface Tile {
  rows: Rows;
  words: WordIndex;
}

export interface TileVisitor {
  /** The squared chord beyond which nothing is wanted. It may shrink as the visit goes on. */
  readonly reach: number;
  visit(tile: Tile): void;
}

/**
 * A box around part of the unit sphere. It holds venues, or, once they are too many, two halves.
 * Boxes are always cut in the middle, so the order in which venues arrive cannot deepen the tree.
 */
export class Cell {
  tile: Tile | undefined = undefined;
  private rows: Rows | undefined = undefined;
  private low: Cell | undefined = undefined;
  private high: Cell | undefined = undefined;
  private readonly axis: 0 | 1 | 2;
  private readonly middle: number;

  constructor(
    private readonly centre: Point = [0, 0, 0],
    private readonly depth = 0,
  ) {
    this.axis = (depth % 3) as 0 | 1 | 2;
    this.middle = centre[this.axis];
  }

  leafAt(point: Point): Cell {
    // eslint-disable-next-line @typescript-eslint/no-this-alias
    let cell: Cell = this;
    while (cell.low && cell.high) cell = point[cell.axis] < cell.middle ? cell.low : cell.high;
    return cell;
  }

  *leaves(): Generator<Cell> {
    if (!this.low || !this.high) yield this;
    else for (const half of [this.low, this.high]) yield* half.leaves();
  }

  /** An empty cell for the same box, to be filled out of sight and then adopted. */
  draft(): Cell {
    return new Cell(this.centre, this.depth);
  }

  adopt({ tile, rows, low, high }: Cell): void {
    Object.assign(this, { tile, rows, low, high });
  }

  add(entry: Entry): void {
    this.roomAt(entry.point).add(entry);
  }

  copyFrom(source: Rows, row: number): void {
    this.roomAt(source.pointAt(row)).copyFrom(source, row);
  }

  /** Makes a leaf's venues searchable. */
  seal(): void {
    this.rows?.trim();
    this.tile = this.rows && { rows: this.rows, words: new WordIndex(this.rows) };
  }

  /** Visits the tiles within reach of a point, the nearer half of each box first. */
  visitFrom(origin: Point, visitor: TileVisitor, gaps: Point = [0, 0, 0]): void {
    const { low, high, axis, tile } = this;
    if (!low || !high) {
      if (tile) visitor.visit(tile);
      return;
    }
    const offset = origin[axis] - this.middle;
    (offset < 0 ? low : high).visitFrom(origin, visitor, gaps);
    // `gaps` holds the squared distance to the box along each axis.
    const gapBefore = gaps[axis];
    gaps[axis] = offset * offset;
    if (gaps[0] + gaps[1] + gaps[2] <= visitor.reach) {
      (offset < 0 ? high : low).visitFrom(origin, visitor, gaps);
    }
    gaps[axis] = gapBefore;
  }

  private roomAt(point: Point): Rows {
    const leaf = this.leafAt(point);
    const rows = (leaf.rows ??= new Rows(16));
    if (rows.count < TILE_CAPACITY || leaf.depth >= MAX_DEPTH) return rows;
    leaf.split(rows);
    return leaf.roomAt(point);
  }

  private split(rows: Rows): void {
    const quarter = 2 ** -(Math.floor(this.depth / 3) + 1);
    const halfAt = (shift: number): Cell =>
      new Cell(this.centre.with(this.axis, this.middle + shift) as Point, this.depth + 1);
    this.low = halfAt(-quarter);
    this.high = halfAt(quarter);
    this.rows = undefined;
    for (let row = 0; row < rows.count; row += 1) this.copyFrom(rows, row);
  }
}

import { NUMBER, type RowRef, type Rows } from './rows';

/** A venue that a search found. Use it at once: an update may change its row. */
export interface Hit extends RowRef {
  number: number;
  millimetres: number;
}

/** A place in a list, which goes by distance and then by venue number. */
export type Position = Pick<Hit, 'millimetres' | 'number'>;

export interface Collector {
  /** Nothing farther than this is wanted any more. */
  readonly farthest: number;
  take(rows: Rows, row: number, millimetres: number): void;
}

function isAfter(millimetres: number, number: number, other: Position): boolean {
  return (millimetres - other.millimetres || number - other.number) > 0;
}

/** Keeps the nearest few after a position, in order. */
export class Nearest implements Collector {
  readonly hits: Hit[] = [];
  farthest = Infinity;
  /** Whether the search found anything, on earlier pages too. */
  hasSeenAny = false;

  constructor(
    private readonly limit: number,
    private readonly after?: Position,
  ) {}

  take(rows: Rows, row: number, millimetres: number): void {
    const { hits, limit, after } = this;
    const number = rows.get(row, NUMBER);
    this.hasSeenAny = true;
    if (after && !isAfter(millimetres, number, after)) return;
    let at = hits.length;
    for (; at > 0 && !isAfter(millimetres, number, hits[at - 1] as Hit); at -= 1) {
      if (at < limit) hits[at] = hits[at - 1] as Hit;
    }
    if (at < limit) hits[at] = { rows, row, number, millimetres };
    if (hits.length === limit) this.farthest = (hits[limit - 1] as Hit).millimetres;
  }
}

export class Counter implements Collector {
  readonly farthest = Infinity;
  count = 0;

  take(): void {
    this.count += 1;
  }
}

export class Everything implements Collector {
  readonly farthest = Infinity;
  readonly hits: Hit[] = [];

  take(rows: Rows, row: number, millimetres: number): void {
    this.hits.push({ rows, row, number: rows.get(row, NUMBER), millimetres });
  }
}

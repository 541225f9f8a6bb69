import type { Shelf } from './shelf';
import type { Point } from './sphere';

/** A venue as the index takes it in. */
export interface Entry {
  point: Point;
  number: number;
  traitsId: number;
  hoursId: number;
  ratingCount: number;
  /** The part of its list item that it shares with no other venue. */
  json: string;
  /** Its names and its other searchable text, with `TEXT_BREAK` between them. */
  text: string;
}

/** The columns of `Rows.fields`. */
export const NUMBER = 0;
export const TRAITS = 1;
export const HOURS = 2;
export const RATING_COUNT = 3;
export const JSON_BYTES = 4;
const TEXT_BYTES = 5;
const ADDRESS = 6;
const FIELD_COUNT = 7;

/** The traits id of a row whose venue has closed or moved. */
export const GONE = 0;

/** No stored text holds a NUL. */
export const TEXT_BREAK = '\0';

export interface RowRef {
  rows: Rows;
  row: number;
}

/** Venues packed into flat arrays, which cost the garbage collector nothing and scan quickly. */
export class Rows {
  count = 0;
  readonly points: Float64Array;
  private readonly fields: Uint32Array;

  constructor(
    private readonly capacity: number,
    private readonly shelf: Shelf,
  ) {
    const fieldsAt = capacity * 3 * Float64Array.BYTES_PER_ELEMENT;
    const memory = new ArrayBuffer(
      fieldsAt + capacity * FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT,
    );
    this.points = new Float64Array(memory, 0, capacity * 3);
    this.fields = new Uint32Array(memory, fieldsAt);
  }

  static gather(refs: RowRef[], shelf: Shelf): Rows {
    const gathered = new Rows(refs.length, shelf);
    for (const ref of refs) gathered.append(ref);
    return gathered;
  }

  get isFull(): boolean {
    return this.count === this.capacity;
  }

  get(row: number, field: number): number {
    return this.fields[row * FIELD_COUNT + field] as number;
  }

  set(row: number, field: number, value: number): void {
    this.fields[row * FIELD_COUNT + field] = value;
  }

  coordinate(row: number, axis: number): number {
    return this.points[row * 3 + axis] as number;
  }

  /** Returns the number of bytes copied. */
  copyJson(row: number, target: Buffer, at: number): number {
    return this.shelf.copy(this.get(row, ADDRESS), this.get(row, JSON_BYTES), target, at);
  }

  textAt(row: number): string {
    return this.shelf.read(
      this.get(row, ADDRESS),
      this.get(row, JSON_BYTES),
      this.get(row, TEXT_BYTES),
    );
  }

  rowOf(number: number): number {
    for (let row = 0; row < this.count; row += 1) {
      if (this.get(row, NUMBER) === number && this.get(row, TRAITS) !== GONE) return row;
    }
    return -1;
  }

  add(entry: Entry): void {
    const row = this.count++;
    const [address, jsonBytes, textBytes] = this.shelf.put(entry.json, entry.text);
    this.set(row, ADDRESS, address);
    this.set(row, JSON_BYTES, jsonBytes);
    this.set(row, TEXT_BYTES, textBytes);
    this.points.set(entry.point, row * 3);
    this.setNumbers(row, entry);
  }

  /** Overwrites a row if only its numbers differ, as after a rating, and says whether it did. */
  amend(row: number, entry: Entry): boolean {
    // The JSON holds the position.
    const json = this.shelf.read(this.get(row, ADDRESS), 0, this.get(row, JSON_BYTES));
    const fits = json === entry.json && this.textAt(row) === entry.text;
    if (fits) this.setNumbers(row, entry);
    return fits;
  }

  private setNumbers(row: number, { number, traitsId, hoursId, ratingCount }: Entry): void {
    this.set(row, NUMBER, number);
    this.set(row, TRAITS, traitsId);
    this.set(row, HOURS, hoursId);
    this.set(row, RATING_COUNT, ratingCount);
  }

  private append({ rows, row }: RowRef): void {
    const own = this.count++;
    for (let axis = 0; axis < 3; axis += 1) {
      this.points[own * 3 + axis] = rows.coordinate(row, axis);
    }
    for (let field = 0; field < FIELD_COUNT; field += 1) this.set(own, field, rows.get(row, field));
  }
}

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
const JSON_END = 4;
const TEXT_END = 5;
const FIELD_COUNT = 6;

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
  readonly bytes: Buffer;
  private readonly fields: Uint32Array;

  constructor(
    readonly capacity: number,
    byteCapacity: number,
  ) {
    const fieldsAt = capacity * 3 * Float64Array.BYTES_PER_ELEMENT;
    const bytesAt = fieldsAt + capacity * FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT;
    const memory = Buffer.allocUnsafeSlow(bytesAt + byteCapacity);
    this.points = new Float64Array(memory.buffer, 0, capacity * 3);
    this.fields = new Uint32Array(memory.buffer, fieldsAt, capacity * FIELD_COUNT);
    this.bytes = memory.subarray(bytesAt);
  }

  /** Copies of some rows, with no room to spare. */
  static gather(refs: RowRef[]): Rows {
    let byteCount = 0;
    for (const { rows, row } of refs) byteCount += rows.get(row, TEXT_END) - rows.jsonStart(row);
    const gathered = new Rows(refs.length, byteCount);
    for (const ref of refs) gathered.append(ref);
    return gathered;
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

  jsonStart(row: number): number {
    return row === 0 ? 0 : this.get(row - 1, TEXT_END);
  }

  jsonEnd(row: number): number {
    return this.get(row, JSON_END);
  }

  textAt(row: number): string {
    return this.bytes.toString('utf8', this.jsonEnd(row), this.get(row, TEXT_END));
  }

  rowOf(number: number): number {
    for (let row = 0; row < this.count; row += 1) {
      if (this.get(row, NUMBER) === number && this.get(row, TRAITS) !== GONE) return row;
    }
    return -1;
  }

  /** Says whether there was room. */
  add(entry: Entry): boolean {
    const row = this.count;
    const start = this.jsonStart(row);
    if (row === this.capacity || start + mostBytesOf(entry) > this.bytes.length) return false;
    const jsonEnd = start + this.bytes.write(entry.json, start);
    this.set(row, JSON_END, jsonEnd);
    this.set(row, TEXT_END, jsonEnd + this.bytes.write(entry.text, jsonEnd));
    this.points.set(entry.point, row * 3);
    this.setNumbers(row, entry);
    this.count += 1;
    return true;
  }

  /** Overwrites a row if only its numbers differ, as after a rating, and says whether it did. */
  amend(row: number, entry: Entry): boolean {
    // The JSON holds the position.
    const stored = this.bytes.toString('utf8', this.jsonStart(row), this.get(row, TEXT_END));
    const fits = stored === entry.json + entry.text;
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
    const [start, from] = [this.jsonStart(own), rows.jsonStart(row)];
    rows.bytes.copy(this.bytes, start, from, rows.get(row, TEXT_END));
    for (let axis = 0; axis < 3; axis += 1)
      this.points[own * 3 + axis] = rows.coordinate(row, axis);
    for (let field = 0; field < FIELD_COUNT; field += 1) {
      this.set(own, field, rows.get(row, field) + (field < JSON_END ? 0 : start - from));
    }
  }
}

/** A UTF-16 unit takes at most three bytes. */
export function mostBytesOf({ json, text }: Entry): number {
  return 3 * (json.length + text.length);
}

/** One field of many records: each distinct value once, and which of them each record has. */
interface Column {
  values: unknown[];
  /** From 1, with 0 for a record without the field. Without them, all or each have a value. */
  picks?: number[];
}

export interface Columns {
  count: number;
  fields: Record<string, Column>;
}

/** Numbers the distinct values that it is given, from 1. */
export class Distinct<Value> {
  readonly values: Value[] = [];
  /** Of the values, as JSON. */
  characters = 0;
  private readonly byJson = new Map<string, number>();
  /** Most values are the very same as an earlier one, and need not be spelled out again. */
  private readonly byIdentity = new Map<Value, number>();

  numberOf(value: Value): number {
    let number = this.byIdentity.get(value);
    if (number !== undefined) return number;
    const json = JSON.stringify(value);
    number = this.byJson.get(json);
    if (number === undefined) {
      this.byJson.set(json, (number = this.values.push(value)));
      this.characters += json.length + 1;
    }
    this.byIdentity.set(value, number);
    return number;
  }
}

class ColumnWriter {
  private readonly distinct = new Distinct<unknown>();
  private readonly picks: number[] = [];
  private pickCharacters = 0;
  private hasGaps = false;

  get characters(): number {
    return this.distinct.characters + (this.needsPicks() ? this.pickCharacters : 0);
  }

  /** Gives its value to the last of `count` records. */
  add(value: unknown, count: number): void {
    while (this.picks.length < count) {
      const isOwn = this.picks.length === count - 1 && value !== undefined;
      const pick = isOwn ? this.distinct.numberOf(value) : 0;
      this.hasGaps ||= pick === 0;
      this.picks.push(pick);
      this.pickCharacters += String(pick).length + 1;
    }
  }

  finish(): Column {
    const { values } = this.distinct;
    return this.needsPicks() ? { values, picks: this.picks } : { values };
  }

  private needsPicks(): boolean {
    const { length } = this.distinct.values;
    return this.hasGaps || (length > 1 && length < this.picks.length);
  }
}

/** Turns records into columns, a third of their size as JSON. It need not be told of a new field. */
export class ColumnsWriter {
  private count = 0;
  private readonly columns = new Map<string, ColumnWriter>();

  /** About how long the result is as JSON. */
  get characters(): number {
    let sum = 0;
    for (const column of this.columns.values()) sum += column.characters;
    return sum;
  }

  add(record: Record<string, unknown>): void {
    this.count += 1;
    for (const name in record) {
      const isNew = record[name] !== undefined && !this.columns.has(name);
      if (isNew) this.columns.set(name, new ColumnWriter());
    }
    this.columns.forEach((column, name) => column.add(record[name], this.count));
  }

  finish(): Columns {
    const fields = [...this.columns].map(([name, column]) => [name, column.finish()]);
    return { count: this.count, fields: Object.fromEntries(fields) as Columns['fields'] };
  }
}

export function fromColumns({ count, fields }: Columns): object[] {
  const columns = Object.entries(fields);
  return Array.from({ length: count }, (_, row) => {
    const record: Record<string, unknown> = {};
    for (const [name, { values, picks }] of columns) {
      const value = values[picks ? (picks[row] as number) - 1 : values.length === 1 ? 0 : row];
      if (value !== undefined) record[name] = value;
    }
    return record;
  });
}

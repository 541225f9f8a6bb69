import type { Entry } from './entry';
import { kindOfCategory } from './kinds';
import { amenityKindOfCategory } from './map/amenity-kinds';
import { readWkt } from './readers/geometry';
import { excerptOf, keyOfHeading, textOf, choiceOf, type Tags } from './tags';

/** What is read from a column of that name. */
export const FIELDS = [
  ...['name', 'category', 'lat', 'lon', 'geometry', 'id', 'address', 'brand', 'operator'],
  ...['phone', 'emergency_phone', 'emergency', 'website', 'cuisine', 'opening_hours', 'rating'],
  ...['dog', 'dog:conditional', 'dog:size', 'fenced', 'leash', 'off_leash', 'water_bowl'],
  ...['outdoor_seating', 'area_m2', 'area_ha', 'area_acres'],
];
/** Columns of these names can mean anything, so they are read only when an option asks. */
const VAGUE_FIELDS = ['size', 'area'];
const LISTED_AT_MOST = 30;
const ADVICE: Record<string, string> = {
  category: '--set category=dog_park (or --column category=HEADER)',
  position: '--column lat=HEADER --column lon=HEADER (or --column geometry=HEADER), in degrees',
};

/** How to read a list that was not written for us. Each is as typed: `name=PARK_NAME`. */
export interface ColumnOptions {
  column?: string[];
  set?: string[];
  only?: string[];
}

function splitPair(option: string, pair: string, form: string): [string, string] {
  const [, left = '', right] = /^([^=]*)=(.*)$/s.exec(pair) ?? [];
  if (left.trim() && right !== undefined) return [left.trim(), right.trim()];
  throw new Error(`--${option} ${pair}: write it as --${option} ${form}`);
}

function readFieldPairs(option: string, pairs: string[], form: string): Map<string, string> {
  return new Map(
    pairs.map((pair) => {
      const [given, value] = splitPair(option, pair, form);
      const field = keyOfHeading(given);
      if (FIELDS.includes(field) || VAGUE_FIELDS.includes(field)) return [field, value];
      const fields = [...FIELDS, 'size'].join(', ');
      throw new Error(`--${option} ${pair}: there is no field "${given}", only ${fields}`);
    }),
  );
}

/** A heading or a value, however it was typed. */
export function plainForm(text: string | undefined): string {
  return choiceOf({ text }, 'text') ?? '';
}

function tagOf(field: string, value: string | undefined): string {
  if (!VAGUE_FIELDS.includes(field)) return field;
  return field === 'area' || /\p{Nd}/u.test(value ?? '') ? 'area_m2' : 'dog:size';
}

function listOf(texts: Iterable<string>): string {
  const all = [...texts].flatMap((text) => excerptOf(text, 30) ?? []);
  return [...all.slice(0, LISTED_AT_MOST), ...(all.length > LISTED_AT_MOST ? '…' : '')].join(', ');
}

/** Applies the options to the entries of one file, and knows its columns for a refusal. */
export class Columns {
  /** By field, the heading that it is read from. */
  readonly mapped: Map<string, string>;
  readonly defaults: Map<string, string>;
  /** By heading, the values of the rows to keep. */
  private readonly wanted = new Map<string, string[]>();
  private readonly found = new Set<string>();
  private readonly leftOut = { rows: 0, values: new Set<string>() };

  constructor({ column = [], set = [], only = [] }: ColumnOptions = {}) {
    this.mapped = readFieldPairs('column', column, 'FIELD=HEADER');
    this.defaults = readFieldPairs('set', set, 'FIELD=VALUE');
    const category = this.defaults.get('category');
    if (
      category !== undefined &&
      !kindOfCategory({ category }) &&
      !amenityKindOfCategory({ category })
    ) {
      throw new Error(`--set category=${category}: use one such as dog_park, park, cafe or vet`);
    }
    for (const pair of only) {
      const [heading, value] = splitPair('only', pair, 'HEADER=VALUE');
      const key = plainForm(heading);
      this.wanted.set(key, [...(this.wanted.get(key) ?? []), plainForm(value)]);
    }
  }

  /** The headings that the options name, in their plain form. */
  get named(): string[] {
    return [...[...this.mapped.values()].map(plainForm), ...this.wanted.keys()];
  }

  notice(headings: string[]): void {
    if (this.found.size <= LISTED_AT_MOST) for (const heading of headings) this.found.add(heading);
  }

  /** The end of a refusal: the columns found, and the option that gives a field. */
  advise(...fields: string[]): string {
    if (this.found.size === 0) return '';
    const options = fields.map((field) => ADVICE[field] ?? `--column ${field}=HEADER`);
    const advice = options.length > 0 ? `. Try ${options.join(' and ')}` : '';
    return `. Its columns are ${listOf(this.found)}${advice}`;
  }

  /** It names the values, so that a row with a slip in its cell does not vanish unseen. */
  describeLeftOut(): string | undefined {
    const { rows, values } = this.leftOut;
    return rows > 0 ? `${rows} × ${listOf(values)}` : undefined;
  }

  private adapt(entry: Entry, cells: Tags): Entry {
    const tags = { ...entry.tags };
    for (const [field, heading] of this.mapped) {
      const value = cells[plainForm(heading)];
      tags[tagOf(field, value)] = value;
    }
    for (const [field, value] of this.defaults) {
      if (!textOf(tags, tagOf(field, value))) tags[tagOf(field, value)] = value;
    }
    const isReplaced = ['lat', 'lon', 'geometry'].some((field) => this.mapped.has(field));
    return isReplaced ? { where: entry.where, tags } : { ...entry, tags };
  }

  async *apply(entries: AsyncIterable<Entry>): AsyncGenerator<Entry> {
    const unseen = new Set(this.named);
    const { leftOut } = this;
    let [hasEntries, hasKept] = [false, false];
    for await (const given of entries) {
      const cells = given.cells ?? given.tags;
      hasEntries = true;
      for (const heading of unseen) if (Object.hasOwn(cells, heading)) unseen.delete(heading);
      const miss = [...this.wanted].find(
        ([key, values]) => !values.includes(plainForm(cells[key])),
      );
      if (miss) {
        leftOut.rows += 1;
        if (leftOut.values.size <= LISTED_AT_MOST)
          leftOut.values.add(textOf(cells, miss[0]) ?? '(blank)');
        continue;
      }
      hasKept = true;
      const entry = this.mapped.size + this.defaults.size > 0 ? this.adapt(given, cells) : given;
      yield entry.position || !entry.tags.geometry ? entry : readWkt(entry);
    }
    const [missing] = unseen;
    if (!hasEntries) return;
    if (missing !== undefined) throw new Error(`it has no column "${missing}"${this.advise()}`);
    if (!hasKept)
      throw new Error(`--only keeps none of its rows, which have ${listOf(leftOut.values)}`);
  }
}

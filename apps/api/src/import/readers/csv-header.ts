import { parse } from 'csv-parse/sync';
import { FIELDS, plainForm, type Columns } from '../columns';
import { amenityKindOfCategory } from '../map/amenity-kinds';
import { keyOfHeading } from '../tags';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
const LINE_AND_NEXT = /([^\r\n]*)(?:\r\n?|\n|$)(?=([^\r\n]*))/g;

type Indexes = [key: string, index: number][];

export interface CsvHeader {
  delimiter: string;
  /** The header's row, counted from 1. */
  row: number;
  /** Where the header starts in the text. */
  offset: number;
  width: number;
  /** The columns that are read by their own names. */
  fields: Indexes;
  /** The columns that options name. */
  named: Indexes;
}

function headingsIn(line: string, delimiter: string): string[] {
  try {
    return parse(line, { delimiter, relax_quotes: true, trim: true })[0] ?? [];
  } catch {
    // A title need not be valid CSV.
    return [];
  }
}

function indexesOf(wanted: string[], keys: string[], row: number): Indexes {
  return wanted.flatMap((key) => {
    const index = keys.indexOf(key);
    if (index !== keys.lastIndexOf(key)) throw new Error(`row ${row} has two "${key}" columns`);
    return index < 0 ? [] : [[key, index]];
  });
}

/** What a header would lack, of the columns that options name and the fields that a row needs. */
function missingFrom(headings: string[], columns: Columns, firstRow: string[] = []): string[] {
  const { mapped, defaults } = columns;
  const given = [...headings.map(keyOfHeading), ...mapped.keys(), ...defaults.keys()];
  const category = firstRow[given.indexOf('category')] || defaults.get('category');
  const isNameless =
    plainForm(defaults.get('category')) === 'dog_park' || amenityKindOfCategory({ category });
  const needsName = !isNameless && !given.includes('brand');
  const needed = [
    ...(needsName ? ['name'] : []),
    'category',
    ...(given.includes('geometry') ? [] : ['lat', 'lon']),
  ];
  const plain = headings.map(plainForm);
  return [
    ...columns.named.filter((heading) => !plain.includes(heading)).map((text) => `"${text}"`),
    ...needed.filter((field) => !given.includes(field)),
  ];
}

/** The first line that has the columns needed. Whatever is above it is a title. */
export function findHeader(text: string, columns: Columns): CsvHeader {
  let closest = { row: 1, headings: [] as string[], missing: missingFrom([], columns) };
  let row = 0;
  for (const { 1: line = '', 2: next = '', index: offset } of text.matchAll(LINE_AND_NEXT)) {
    if (++row > MAX_TITLE_ROWS) break;
    for (const delimiter of DELIMITERS) {
      const headings = headingsIn(line, delimiter);
      const missing = missingFrom(headings, columns, headingsIn(next, delimiter));
      if (missing.length === 0) {
        columns.notice(headings);
        const unmapped = FIELDS.filter((field) => !columns.mapped.has(field));
        const fields = indexesOf(unmapped, headings.map(keyOfHeading), row);
        const named = indexesOf(columns.named, headings.map(plainForm), row);
        return { delimiter, row, offset, width: headings.length, fields, named };
      }
      // Of lines that lack as much, the first with several headings is the likeliest header.
      const lead = closest.missing.length - missing.length;
      const filled = headings.filter(Boolean);
      const isWider = filled.length > closest.headings.length;
      const mayLose = closest.row === row || closest.headings.length < 3;
      if (lead > 0 || (lead === 0 && isWider && mayLose))
        closest = { row, headings: filled, missing };
    }
  }
  if (closest.headings.length < 2) {
    throw new Error('it starts neither as JSON or XML, nor with a CSV header');
  }
  columns.notice(closest.headings);
  const { missing } = closest;
  const fields = missing.map((field) => (['lat', 'lon'].includes(field) ? 'position' : field));
  const advice = columns.advise(...new Set(fields.filter((field) => !field.startsWith('"'))));
  throw new Error(`the CSV header in row ${closest.row} lacks ${missing.join(', ')}${advice}`);
}

import { parse } from 'csv-parse/sync';
import { keyOfHeading } from '../tags';

const REQUIRED = ['name', 'category', 'lat', 'lon'];
const OPTIONAL = ['id', 'address', 'phone', 'website', 'cuisine', 'opening_hours', 'dog', 'rating'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;

export interface CsvHeader {
  delimiter: string;
  /** The header's row, counted from 1. */
  row: number;
  /** Where the header starts in the text. */
  offset: number;
  width: number;
  /** The columns that are read. */
  columns: [key: string, index: number][];
}

function keysIn(line: string, delimiter: string): string[] {
  try {
    return parse(line, { delimiter, relax_quotes: true, trim: true })[0]?.map(keyOfHeading) ?? [];
  } catch {
    // A title need not be valid CSV.
    return [];
  }
}

function columnsOf(keys: string[], row: number): CsvHeader['columns'] {
  return [...REQUIRED, ...OPTIONAL].flatMap((key) => {
    const index = keys.indexOf(key);
    if (index !== keys.lastIndexOf(key)) throw new Error(`row ${row} has two "${key}" columns`);
    return index < 0 ? [] : [[key, index]];
  });
}

/** The first line that names the required columns. Whatever is above it is a title. */
export function findHeader(text: string): CsvHeader {
  let closest = { row: 1, missing: REQUIRED };
  let row = 0;
  for (const { 1: line = '', index: offset } of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    if (++row > MAX_TITLE_ROWS) break;
    for (const delimiter of DELIMITERS) {
      const keys = keysIn(line, delimiter);
      const missing = REQUIRED.filter((key) => !keys.includes(key));
      if (missing.length === 0) {
        return { delimiter, row, offset, width: keys.length, columns: columnsOf(keys, row) };
      }
      if (missing.length < closest.missing.length) closest = { row, missing };
    }
  }
  if (closest.missing === REQUIRED)
    throw new Error(
      `it starts neither as JSON or XML, nor with a CSV header of ${REQUIRED.join(', ')}`,
    );
  throw new Error(`the CSV header in row ${closest.row} lacks ${closest.missing.join(', ')}`);
}

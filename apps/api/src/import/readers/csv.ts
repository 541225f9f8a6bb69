import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import type { Columns } from '../columns';
import type { Entry } from '../entry';
import type { Tags } from '../tags';
import { findHeader, type CsvHeader } from './csv-header';
import { readText } from './text';

/** A forest's outline can take megabytes. */
const MAX_ROW_BYTES = 8 * 1024 * 1024;

function toEntry(cells: string[], row: number, { width, fields, named }: CsvHeader): Entry {
  // Even where the extra cells are empty, the values before them may have shifted.
  if (cells.length > width) {
    throw new Error(
      `row ${row} has ${cells.length} cells under ${width} headings (put quotes around a value that holds the separator)`,
    );
  }
  function pick(indexes: CsvHeader['fields']): Tags {
    const picked: Record<string, string | undefined> = {};
    for (const [key, index] of indexes) picked[key] = cells[index];
    return picked;
  }
  return { where: `row ${row}`, tags: pick(fields), cells: pick(named) };
}

function explain(error: unknown, header: CsvHeader): unknown {
  if (!(error instanceof CsvError)) return error;
  const row = header.row + Number(error.records);
  const faults: Partial<Record<CsvError['code'], string>> = {
    CSV_QUOTE_NOT_CLOSED: 'opens a quote that is never closed, so the file may be cut off',
    CSV_MAX_RECORD_SIZE: 'is longer than 8 MB, or opens a quote that is never closed',
  };
  return new Error(`row ${row} ${faults[error.code] ?? 'has a misplaced quote'}`, { cause: error });
}

export async function* readCsv(path: string, columns: Columns): AsyncGenerator<Entry> {
  const chunks = readText(path);
  try {
    const head = String((await chunks.next()).value);
    const header = findHeader(head, columns);
    let lastChunk = head;
    async function* fromHeader(): AsyncGenerator<string> {
      yield head.slice(header.offset);
      for await (lastChunk of chunks) yield lastChunk;
    }
    const parser = parse({
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_ROW_BYTES,
    });
    // A failure of either stage is thrown by the loop below.
    pipeline(fromHeader, parser, () => undefined);

    let row = header.row - 1;
    let isShort = false;
    try {
      for await (const cells of parser as AsyncIterable<string[]>) {
        const isData = ++row > header.row && cells.some(Boolean);
        isShort = isData && cells.length < header.width;
        if (isData) yield toEntry(cells, row, header);
      }
    } catch (error) {
      throw explain(error, header);
    }
    // Spreadsheets may leave out a row's empty last cells, but they do end the line.
    if (isShort && !/[\r\n]$/.test(lastChunk)) throw new Error(`it is cut off in row ${row}`);
  } finally {
    await chunks.return(undefined);
  }
}

import { pipeline, Readable, type Duplex } from 'node:stream';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamValues from 'stream-json/streamers/StreamValues.js';
import { readText } from './text';

export const RECORD_SEPARATOR = '\x1e';

/** The values whose path of one or two steps, such as `features.0`, matches. One is held at a time. */
export function readJsonValues(path: string, paths: RegExp): AsyncGenerator<unknown> {
  return valuesOf(
    readText(path),
    new Parser({ streamValues: false }),
    // Spelling out every path of a deeply nested file would take hours.
    new Pick({ filter: (steps) => steps.length <= 2 && paths.test(steps.join('.')) }),
  );
}

/** Values that follow one another, on lines of their own or after RFC 8142's separator. */
export function readJsonSequence(path: string): AsyncGenerator<unknown> {
  async function* withoutSeparators(): AsyncGenerator<string> {
    for await (const text of readText(path)) yield text.replaceAll(RECORD_SEPARATOR, '\n');
  }
  return valuesOf(withoutSeparators(), new Parser({ streamValues: false, jsonStreaming: true }));
}

async function* valuesOf(
  text: AsyncIterable<string>,
  ...stages: Duplex[]
): AsyncGenerator<unknown> {
  const values = new StreamValues();
  // A failure of any stage is thrown by the loop below.
  pipeline([Readable.from(text), ...stages, values], () => undefined);
  let count = 0;
  try {
    for await (const { value } of values as AsyncIterable<{ value: unknown }>) {
      count += 1;
      yield value;
    }
  } catch (error) {
    if (!(error instanceof Error && error.message.startsWith('Parser'))) throw error;
    throw new Error(`its JSON is broken or cut off, after item ${count}`, { cause: error });
  }
}

/** An object's plain values, as text. */
export function textValuesOf(object: Record<string, unknown>): [key: string, text: string][] {
  return Object.entries(object)
    .filter(([, value]) => typeof value !== 'object')
    .map(([key, value]) => [key, String(value)]);
}

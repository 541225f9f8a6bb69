import { pipeline } from 'node:stream';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamValues from 'stream-json/streamers/StreamValues.js';
import { readText } from './text';

/** The values whose path of one or two steps, such as `features.0`, matches. One is held at a time. */
export async function* readJsonValues(path: string, paths: RegExp): AsyncGenerator<unknown> {
  // A failure of any stage is thrown by the loop below.
  const values = pipeline(
    readText(path),
    new Parser({ streamValues: false }),
    // Spelling out every path of a deeply nested file would take hours.
    new Pick({ filter: (steps) => steps.length <= 2 && paths.test(steps.join('.')) }),
    new StreamValues(),
    () => undefined,
  );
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

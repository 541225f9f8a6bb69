import { createReadStream } from 'node:fs';

/** A UTF-8 file's text, in chunks and without its byte-order mark. */
export async function* readText(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch (cause) {
      throw new Error('it is not whole UTF-8 text (in a spreadsheet, save as "CSV UTF-8")', {
        cause,
      });
    }
  }
  for await (const bytes of createReadStream(path)) yield decode(bytes as Buffer);
  decode();
}

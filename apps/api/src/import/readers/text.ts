import { createReadStream } from 'node:fs';

export const ENCODING_ADVICE = 'name its encoding, as in --encoding windows-1252';

/** A file's text, in chunks and without its byte-order mark. */
export async function* readText(path: string, encoding = 'UTF-8'): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  function decode(bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch (cause) {
      throw new Error(`it is not whole ${encoding} text (${ENCODING_ADVICE})`, { cause });
    }
  }
  for await (const bytes of createReadStream(path)) yield decode(bytes as Buffer);
  decode();
}

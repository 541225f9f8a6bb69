import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { toIso } from '@pet-friends/core/time';
import { ZipFile } from 'yazl';
import { MEMBER_DATA } from '@/services/account/features';
import type { ExportedFile } from '@/services/account/member-data';
import { provePassword, type ProvenCall } from '@/services/auth/with-password';
import type { Context } from '@/services/context';
import { writeDataJson } from './data-json';

async function* filesOf(context: Context, memberId: string): AsyncGenerator<ExportedFile> {
  const content = Readable.from(writeDataJson(context, memberId), { objectMode: false });
  yield { name: 'data.json', content, compress: true };
  for (const feature of MEMBER_DATA) yield* feature.files?.(context, memberId) ?? [];
}

/** Works only as fast as the archive is read, and stops when its reader leaves. */
function zip(files: AsyncIterable<ExportedFile>): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const closing = new AbortController();
  output.once('close', () => closing.abort());
  archive.on('error', (error: Error) => output.destroy(error));

  // yazl holds on to all that it is given until the end, so it is given only a way to fetch each file.
  const waiting: Readable[] = [];
  const handOver = (take: (error: null, content: Readable) => void): void =>
    take(null, waiting.shift() as Readable);

  async function fill(): Promise<void> {
    for await (const { name, content, compress } of files) {
      waiting.push(content);
      archive.addReadStreamLazy(name, { compress }, handOver);
      await finished(addAbortSignal(closing.signal, content));
    }
    archive.end();
  }
  // A failure cuts the download off, so that it cannot pass for a whole copy.
  fill().catch((error: Error) => output.destroy(error));
  return output;
}

export async function exportAccount(
  context: Context,
  call: ProvenCall,
): Promise<{ name: string; content: Readable }> {
  await provePassword(context, call);
  return {
    name: `pet-friends-map-${toIso(context.now()).slice(0, 10)}.zip`,
    content: zip(filesOf(context, call.caller.id)),
  };
}

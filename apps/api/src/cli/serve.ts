import { fileURLToPath } from 'node:url';
import { openDatabase } from '@/db/database';
import { loadSamplePlaces } from '@/import/samples/load-samples';
import { createLog } from '@/log';
import { assembleServer, type AssembledServer } from '@/server';
import { readSettings } from '@/settings';
import { codeOf } from '@/system-error';

// This code runs from dist/server, beside dist/web.
const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(): Promise<AssembledServer> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  await loadSamplePlaces(database.db, Date.now());
  const server = await assembleServer({
    settings,
    database,
    log: createLog(),
    webFolder: WEB_FOLDER,
  });
  const { port, host } = settings;
  const address = await server.app.listen({ port, host }).catch((cause: unknown) => {
    const code = codeOf(cause);
    if (!code) throw cause;
    throw new Error(
      code === 'EADDRINUSE'
        ? `port ${port} is taken: set PORT to a free one`
        : `cannot listen on ${host}:${port} (${code}): check HOST and PORT`,
      { cause },
    );
  });
  console.log(`Pet Friends Map is serving at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  return server;
}

import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import { POLICY_MARK } from '@pet-friends/core/limits';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '@/services/context';
import type { Gate } from './gate';
import { venuePage } from './link-preview';

const HIDDEN = { schema: { hide: true } };
const NAMED_BY_CONTENT = { maxAge: '1y', immutable: true };
const FOLDERS = { _expo: NAMED_BY_CONTENT, assets: NAMED_BY_CONTENT, icons: {} };
const TOP_FILES = ['index.html', 'favicon.ico', 'manifest.webmanifest'];

/** Serves the browser build. Its pages live under /app, clear of the API's routes. */
export async function serveWebApp(
  app: FastifyInstance,
  { folder, context, gate }: { folder: string; context: Context; gate: Gate },
): Promise<void> {
  const { mapTileUrl } = context.settings;
  const tileOrigins = mapTileUrl ? [mapTileUrl.replace('{s}', '*').split('/', 3).join('/')] : [];
  await app.register(helmet, {
    // Operators may serve over plain HTTP on a local network; a TLS proxy sets these itself.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        // MapLibre makes its worker from its own script.
        workerSrc: ["'self'", 'blob:'],
      },
    },
  });
  app.addHook('onRequest', gate);

  const sendPage = (_request: unknown, reply: FastifyReply): FastifyReply =>
    reply.sendFile('index.html', folder);
  for (const url of ['/', '/app', '/app/*']) app.get(url, HIDDEN, sendPage);
  app.get<{ Params: { id: string } }>('/app/places/:id', HIDDEN, async (request, reply) => {
    // Whatever is amiss, such as an unknown id, the app itself will say.
    const page = await venuePage(context, folder, request.params.id).catch(() => undefined);
    if (!page) return sendPage(request, reply);
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
  const worker = await readFile(join(folder, 'service-worker.js'), 'utf8').then(
    (script) => script.replace(POLICY_MARK, hash('sha256', tileOrigins.join())),
    () => undefined,
  );
  app.get('/service-worker.js', HIDDEN, async (_request, reply) => {
    if (!worker) return reply.callNotFound();
    return reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(worker);
  });
  for (const name of TOP_FILES)
    app.get(`/${name}`, HIDDEN, (_request, reply) => reply.sendFile(name, folder));
  for (const [prefix, caching] of Object.entries(FOLDERS)) {
    app.get<{ Params: { '*': string } }>(`/${prefix}/*`, HIDDEN, (request, reply) =>
      reply.sendFile(`${prefix}/${request.params['*']}`, folder, caching),
    );
  }
}

import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Gate } from './gate';

const HIDDEN = { schema: { hide: true } };
const NAMED_BY_CONTENT = { maxAge: '1y', immutable: true };

/** Serves the browser build. Its pages live under /app, clear of the API's routes. */
export async function serveWebApp(
  app: FastifyInstance,
  { folder, mapTileUrl, gate }: { folder: string; mapTileUrl?: string; gate: Gate },
): Promise<void> {
  const tileOrigin = mapTileUrl?.replace('{s}', '*').split('/').slice(0, 3).join('/');
  await app.register(helmet, {
    // Operators may serve over plain HTTP on a local network; a TLS proxy sets these itself.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:', ...(tileOrigin ? [tileOrigin] : [])],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
  app.addHook('onRequest', gate);

  const sendPage = (_request: unknown, reply: FastifyReply): FastifyReply =>
    reply.sendFile('index.html', folder);
  for (const url of ['/', '/app', '/app/*']) app.get(url, HIDDEN, sendPage);
  app.get('/favicon.ico', HIDDEN, (_request, reply) => reply.sendFile('favicon.ico', folder));
  for (const prefix of ['_expo', 'assets']) {
    app.get<{ Params: { '*': string } }>(`/${prefix}/*`, HIDDEN, (request, reply) =>
      reply.sendFile(`${prefix}/${request.params['*']}`, folder, NAMED_BY_CONTENT),
    );
  }
}

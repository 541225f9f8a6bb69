import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { DEFAULT_MAX_BODY_BYTES } from '@pet-friends/contracts/declare';
import { MINUTE_MS } from '@pet-friends/core/time';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Metrics } from '@/metrics';
import { FEATURE_ROUTES } from '@/routes/features';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { serveAppLinks } from './app-links';
import { createBinder } from './bind';
import { createErrorHandler, refuseUnreadable, sendRefusal } from './errors';
import { createGate, PUBLIC_READ } from './gate';
import { API_HEADERS } from './headers';
import { serveOpenApi } from './openapi';
import { createSerializer } from './replies';
import { createValidator } from './validator';
import { serveWebApp } from './web-app';

/** Time for the largest video on a slow connection. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

/** Builds the HTTP app, without listening. */
export async function buildApp(
  context: Context,
  webFolder: string,
  metrics?: Metrics,
): Promise<FastifyInstance> {
  const { settings, log } = context;
  const handleError = createErrorHandler(log);
  const app = Fastify({
    // Fastify's request log would hold search text and coordinates.
    logger: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
    clientErrorHandler: refuseUnreadable,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A call that arrives on an open connection during a shutdown is the last on it, and is served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(createValidator);
  app.setSerializerCompiler(createSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, notFound('address')));
  app.decorateRequest('caller', null);
  acceptEmptyJsonBodies(app);
  if (metrics) {
    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, next) => {
      metrics.countCall(method, routeOptions.url ?? 'unknown', statusCode, elapsedTime);
      next();
    });
  }

  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  await app.register(multipart);
  await serveOpenApi(app, context);
  serveAppLinks(app, settings);
  await app.register(serveWebApp, {
    folder: webFolder,
    context,
    gate: createGate(context, PUBLIC_READ),
  });
  await app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, next) => {
      reply.headers(API_HEADERS);
      next();
    });
    const bind = createBinder(api, context);
    for (const bindFeature of FEATURE_ROUTES) bindFeature(bind, context);
  });
  return app;
}

/** Many clients name JSON on every call, also on those that have no body. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, next) => (text === '' ? next(null, undefined) : parseJson(request, text, next)),
  );
}

import swagger from '@fastify/swagger';
import { DEFAULT_MAX_BODY_BYTES, type Endpoint } from '@pet-friends/contracts/declare';
import { errorReply } from '@pet-friends/contracts/errors';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../../package.json';
import { ratePerMinuteOf } from './gate';

export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, output, upload } = endpoint;
  const bodyLimit = body
    ? ` Body: at most ${endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES} bytes.`
    : '';
  return {
    summary,
    description: `Access: ${access}. Rate: ${ratePerMinuteOf(endpoint)} calls a minute.${bodyLimit}`,
    security: access === 'public' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { ...(output !== 'file' && { 200: output }), '4xx': errorReply, '5xx': errorReply },
  };
}

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pet Friends Map', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { summary: 'This description', security: [] } }, () =>
    app.swagger(),
  );
}

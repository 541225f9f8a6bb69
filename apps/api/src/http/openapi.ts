import swagger from '@fastify/swagger';
import { DEFAULT_MAX_BODY_BYTES, type Endpoint } from '@pet-friends/contracts/declare';
import { errorReply } from '@pet-friends/contracts/errors';
import { LIMITS } from '@pet-friends/core/limits';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '@/services/context';
import { version } from '../../../../package.json';
import { createGate, PUBLIC_READ, ratePerMinuteOf, type Guarded } from './gate';
import { API_HEADERS } from './headers';

const UPLOAD_BODY = z.object({ file: z.file() });
const FILE_REPLY = {
  description: 'The file, or with status 206 the range that was asked for',
  content: { 'image/jpeg': { schema: z.file() }, 'video/mp4': { schema: z.file() } },
};

function describeFile({ fileType }: Endpoint): object {
  return fileType
    ? { description: 'The file', content: { [fileType]: { schema: z.file() } } }
    : FILE_REPLY;
}

function describeAccess(route: Guarded): string {
  return `Access: ${route.access}. Rate: ${ratePerMinuteOf(route)} calls a minute.`;
}

function describeSize({ method, upload, maxBodyBytes }: Endpoint): string {
  if (upload)
    return ` File: at most ${LIMITS.videoBytes} bytes, or ${LIMITS.photoBytes} for a photo.`;
  return method === 'GET' ? '' : ` Body: at most ${maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES} bytes.`;
}

export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, output, upload } = endpoint;
  return {
    summary,
    description: describeAccess(endpoint) + describeSize(endpoint),
    security: access === 'public' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: {
      200: output === 'file' ? describeFile(endpoint) : output,
      '4xx': errorReply,
      '5xx': errorReply,
    },
  };
}

/** An upload is streamed past validation, so its body is named only in the description. */
const describeRoute: typeof jsonSchemaTransform = (route) =>
  jsonSchemaTransform(
    route.schema?.consumes ? { ...route, schema: { ...route.schema, body: UPLOAD_BODY } } : route,
  );

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pet Friends Map', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', {
    schema: { summary: 'This description', description: describeAccess(PUBLIC_READ), security: [] },
    onRequest: createGate(context, PUBLIC_READ),
    handler: (_request, reply) => reply.headers(API_HEADERS).send(app.swagger()),
  });
}

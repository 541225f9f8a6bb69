import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** Content that is kept compressed. Without any, the reply is a 204. */
export class GzippedReply {
  constructor(
    private readonly content: Uint8Array | undefined,
    private readonly headers: Record<string, string>,
  ) {}

  async sendTo(reply: FastifyReply): Promise<FastifyReply> {
    reply.headers({ ...this.headers, vary: 'accept-encoding' });
    if (!this.content) return reply.code(204).send();
    if (!/\bgzip\b/.test(reply.request.headers['accept-encoding'] ?? '')) {
      return reply.send(await promisify(gunzip)(this.content));
    }
    return reply.header('content-encoding', 'gzip').send(this.content);
  }
}

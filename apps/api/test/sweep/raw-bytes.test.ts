import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { ALL_ENDPOINTS } from '@pet-friends/contracts/catalog';
import type { Endpoint } from '@pet-friends/contracts/declare';
import { errorReply } from '@pet-friends/contracts/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { damaged } from '../support/damage';
import { nextEvent, startChat } from '../support/friends';
import { filesOnDisk } from '../support/media';
import { samplePhoto } from '../support/samples';
import { startTestServer } from '../support/test-server';

// What no well-made client library would send. malformed.test.ts sends wrong values in good JSON.

const JSON_TYPE = 'application/json';
const BROKEN_BODIES: [type: string, body: string | Buffer][] = [
  [JSON_TYPE, '{"body": "cut'],
  [JSON_TYPE, '{"body": NaN}'],
  [JSON_TYPE, '{"__proto__": {"role": "moderator"}}'],
  [JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000)],
  [JSON_TYPE, Buffer.from([0x22, 0xff, 0xc3, 0x22])],
  [`${JSON_TYPE}; charset=utf-16`, Buffer.from('{}', 'utf16le')],
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'body=Woof'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=a', '--a\r\n'],
  [';;', '{}'],
];

async function startPosting() {
  const server = await startTestServer();
  const { token } = await server.member('mia', { role: 'moderator' });
  /** `ok`, or the code of a well-formed refusal. */
  async function post({ method, path }: Endpoint, type: string, body: string | Buffer) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const url = server.url + path.replace(':id', randomUUID());
    const reply = await fetch(url, { method, headers, body });
    const answer: unknown = await reply.json();
    return reply.ok ? 'ok' : errorReply.parse(answer).error.code;
  }
  return { server, post };
}

test('every route with a body refuses broken JSON and other content types', async () => {
  const { post } = await startPosting();
  const takesBody = ALL_ENDPOINTS.filter((endpoint) => endpoint.body ?? endpoint.upload);
  for (const endpoint of takesBody) {
    for (const [type, body] of BROKEN_BODIES) {
      const where = `${endpoint.path} ${type} ${body.slice(0, 20)}`;
      expect(await post(endpoint, type, body), where).toMatch(/^(invalid|unsupported_media)$/);
    }
  }
});

test('a damaged upload is stored or refused, and a refused one leaves nothing', async () => {
  const { server, post } = await startPosting();
  const upload = ALL_ENDPOINTS.find((endpoint) => endpoint.upload)!;
  const head = '--a\r\ncontent-disposition: form-data; name="file"; filename="d.jpg"\r\n\r\n';
  const whole = Buffer.concat([head, await samplePhoto(), '\r\n--a--\r\n'].map(Buffer.from));
  const codes = [];
  for (const body of [whole, ...fc.sample(damaged(whole), 150)]) {
    codes.push(await post(upload, 'multipart/form-data; boundary=a', body));
  }
  expect(new Set(codes)).toEqual(new Set(['ok', 'invalid', 'unsupported_media']));
  const sizesOfEach = 3;
  const stored = codes.filter((code) => code === 'ok').length;
  expect(await filesOnDisk(server)).toHaveLength(stored * sizesOfEach);
});

test('damaged HTTP gets a refusal in the usual form', async () => {
  const server = await startTestServer();
  const port = Number(new URL(server.url).port);
  const whole = Buffer.from('GET /me HTTP/1.1\r\nHost: a\r\nConnection: close\r\n\r\n');
  for (const request of fc.sample(damaged(whole), 100)) {
    const reply = await text(connect(port, '127.0.0.1').end(request));
    expect(reply, request.toString()).toMatch(/^(HTTP\/1\.1 4\d\d |$)/);
  }
  const refusal = await text(connect(port, '127.0.0.1').end('WOOF\r\n\r\n'));
  expect(JSON.parse(refusal.split('\r\n\r\n')[1]!)).toMatchObject({ error: { code: 'invalid' } });
  expect(server.logLines).toEqual([]);
});

test('a damaged socket packet is refused, or closes only its own socket', async () => {
  const { server, ada, bob, friendshipId } = await startChat();
  const bystander = await bob.connect();
  const fields = { id: '00000000-0000-4000-8000-000000000001', friendshipId, body: 'Woof' };
  const whole = Buffer.from(`21${JSON.stringify(['message:send', fields])}`);
  const odd = [
    ...['2[]', '2{}', '2[null]', '2[7]', '2["disconnect"]', '2["error",{}]', '2["constructor"]'],
    ...['0', '0{"token":{}}', '0/other,', '1', '399[]', '4{}', '9', ''],
    '51-["message:send",{"_placeholder":true,"num":"splice"}]',
    `2["message:send",${'['.repeat(30_000)}${']'.repeat(30_000)}]`,
    Buffer.from([1, 2, 3]),
  ];
  for (const packet of [...odd, ...fc.sample(damaged(whole), 100).map(String)]) {
    const socket = await ada.connect();
    socket.io.engine.write(packet);
    const closed = nextEvent(socket, 'disconnect');
    // Past any ack number that a damaged packet can name.
    Object.assign(socket, { ids: 1000 });
    const answer = socket.emitWithAck('message:read', { friendshipId, seq: 0 });
    expect(await Promise.race([answer.catch(String), closed])).not.toHaveProperty('error');
    socket.close();
  }
  expect(await bystander.emitWithAck('message:read', { friendshipId, seq: 0 })).toEqual({});
  expect(server.logLines).toEqual([]);
});

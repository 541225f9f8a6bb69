import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ALL_CLIENT_EVENTS, ALL_ENDPOINTS } from '@pet-friends/contracts/catalog';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { expect, onTestFinished, test, vi } from 'vitest';
import { nextEvent } from '../support/friends';
import { startTestServer } from '../support/test-server';

const SAFE_HEADERS = {
  'content-security-policy': expect.stringContaining("default-src 'none'"),
  'x-content-type-options': 'nosniff',
  'cache-control': 'private, no-store',
};

/** Makes each call cost a whole minute's allowance. Gives the allowances that were spent. */
function spendAllAtOnce() {
  const { consume } = RateLimiterMemory.prototype;
  const allowances: number[] = [];
  const spy = vi.spyOn(RateLimiterMemory.prototype, 'consume').mockImplementation(function (
    this: RateLimiterMemory,
    who,
  ) {
    allowances.push(this.points);
    return consume.call(this, who, this.points);
  });
  onTestFinished(() => spy.mockRestore());
  return allowances;
}

async function startWithLimits() {
  const server = await startTestServer({ RATE_LIMITS: 'on' });
  const { token } = await server.member('mia', { role: 'moderator' });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const { paths } = server.app.swagger() as unknown as {
    paths: Record<string, Record<string, { description: string }>>;
  };
  const routes = [...ALL_ENDPOINTS, { method: 'GET', path: '/openapi.json' } as const].map(
    ({ method, path }) => ({
      name: `${method} ${path}`,
      ...paths[path.replace(/:(\w+)/g, '{$1}')]![method.toLowerCase()]!,
      send: (payload: string) => server.app.inject({ method, url: path, headers, payload }),
    }),
  );
  return { server, token, routes };
}

test('every route holds to the rate that it states, and sets the security headers', async () => {
  const { routes } = await startWithLimits();
  const allowances = spendAllAtOnce();
  for (const { name, description, send } of routes) {
    // A broken body keeps a write from taking effect.
    const [first, second] = [await send('{'), await send('{')];
    expect(first.statusCode, name).not.toBe(429);
    expect(first.headers, name).toMatchObject(SAFE_HEADERS);
    expect(second.json().error.code, name).toBe('rate_limited');
    expect(second.headers, name).toMatchObject({
      ...SAFE_HEADERS,
      'retry-after': expect.stringMatching(/^\d+$/),
    });
    expect(description, name).toContain(`Rate: ${allowances.at(-1)} calls a minute.`);
  }
});

test('every write holds to the size that it states', async () => {
  const { routes } = await startWithLimits();
  for (const { name, description, send } of routes) {
    // media-uploads.test.ts tries the limits of a file.
    if (name.startsWith('GET') || description.includes('File: at most')) continue;
    const bytes = Number(/Body: at most (\d+) bytes/.exec(description)![1]);
    expect((await send('{'.repeat(bytes))).json().error.code, name).toBe('invalid');
    expect((await send('{'.repeat(bytes + 1))).json().error.code, name).toBe('too_large');
  }
});

test('the handshake and every event have a rate, and a socket message a size', async () => {
  const { server, token } = await startWithLimits();
  const allowances = spendAllAtOnce();
  const socket = await server.openSocket(token);
  await expect(server.openSocket(token)).rejects.toMatchObject({
    data: { error: { code: 'rate_limited' } },
  });
  for (const { name } of ALL_CLIENT_EVENTS) {
    const acks = [
      await socket.emitWithAck(name, 'x'.repeat(65_000)),
      await socket.emitWithAck(name),
    ];
    expect(acks.map(({ error }) => error.code)).toEqual(['invalid', 'rate_limited']);
  }
  expect(new Set(allowances)).toEqual(new Set([600]));
  await nextEvent(socket.emit('message:send', 'x'.repeat(66_000)), 'disconnect');
});

test('the browser app runs only its own scripts, cannot be framed, and has a rate', async () => {
  const { server } = await startWithLimits();
  await mkdir(join(server.dataDir, 'web'));
  await writeFile(join(server.dataDir, 'web', 'index.html'), '<!doctype html>');
  spendAllAtOnce();
  const { statusCode, headers } = await server.app.inject('/app/discover');
  expect(statusCode).toBe(200);
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining(["script-src 'self'", "frame-ancestors 'self'", "object-src 'none'"]),
  );
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
  expect((await server.app.inject('/')).statusCode).toBe(429);
});

test('replies that come from no route set the security headers too', async () => {
  const { url } = await startTestServer();
  const paths = [
    '/nowhere',
    '/%zz',
    `/${'x'.repeat(17_000)}`,
    '/socket.io/?EIO=4&transport=polling',
  ];
  const replies = await Promise.all(paths.map((path) => fetch(url + path)));
  expect(replies.map(({ status }) => status)).toEqual([404, 400, 413, 200]);
  for (const { headers } of replies)
    expect(Object.fromEntries(headers)).toMatchObject(SAFE_HEADERS);
});

test('the description gives an upload its body, and a download its reply', async () => {
  const { paths } = await (await fetch(`${(await startTestServer()).url}/openapi.json`)).json();
  expect(paths['/media'].post.requestBody.content).toMatchObject({
    'multipart/form-data': { schema: { required: ['file'] } },
  });
  expect(paths['/media/{key}'].get.responses[200].content).toHaveProperty(['image/jpeg']);
});

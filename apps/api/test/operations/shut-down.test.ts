import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { makeFriends, nextEvent, owner } from '../support/friends';
import { sampleDog } from '../support/samples';
import { eventually, startSite } from './site';

async function openConnection(url: string, firstWords = '') {
  const connection = connect({ host: '127.0.0.1', port: Number(new URL(url).port) });
  onTestFinished(() => void connection.destroy());
  await once(connection, 'connect');
  connection.on('error', () => undefined).write(firstWords);
  return connection;
}

/** A call that the server has taken, and whose body it awaits. */
async function beginCall(url: string, token: string) {
  const call = request(`${url}/dogs`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  return call;
}

const SILENT_PHONE = [
  'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1',
  'Host: 127.0.0.1',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
  '\r\n',
].join('\r\n');

describe('on SIGTERM', () => {
  test('a call in progress finishes, and idle or silent clients hold nothing up', async () => {
    const server = await (await startSite()).serve();
    const { url } = server;
    const ada = await server.member('ada');
    const sockets = [await ada.connect(), await server.openSocket(ada.token, 'polling')];
    const closed = sockets.map((socket) => nextEvent(socket, 'disconnect'));
    await openConnection(url);
    await once(await openConnection(url, 'GET /health HTTP/1.1\r\nHost: a\r\n\r\n'), 'data');
    await once(await openConnection(url, SILENT_PHONE), 'data');
    const call = await beginCall(url, ada.token);

    const exit = server.stop('SIGTERM');
    await eventually(() => expect(openConnection(url)).rejects.toThrow('ECONNREFUSED'));
    const [reply] = await once(call.end(JSON.stringify(sampleDog())), 'response');

    expect(await json(reply as IncomingMessage)).toMatchObject({ name: 'Rex' });
    expect(await exit).toBe(0);
    expect(await Promise.all(closed)).not.toContain('io server disconnect');
    // The server logs it when it has to cut connections off.
    expect(server.output).toHaveLength(1);
  });

  test('every message that is stored is also acknowledged', async () => {
    const server = await (await startSite()).serve();
    const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
    const friendshipId = await makeFriends(ada, bob);
    const socket = await ada.connect();
    const acks = Array.from({ length: 300 }, () =>
      socket.emitWithAck('message:send', { id: randomUUID(), friendshipId, body: 'Woof' }),
    );
    const settled = Promise.allSettled(acks);
    await acks[0];
    expect(await server.stop('SIGTERM')).toBe(0);

    const acknowledged = (await settled).flatMap((ack) =>
      ack.status === 'fulfilled' && ack.value.message ? [{ id: ack.value.message.id }] : [],
    );
    const stored = server.db.selectFrom('messages').select('id').orderBy('seq');
    expect(acknowledged).toEqual(await stored.execute());
    expect(server.output).toHaveLength(1);
  });
});

import { feedEndpoints } from '@pet-friends/contracts/feed';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

test('a failed call is logged with its route and its cause', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  await server.db.schema.alterTable('posts').renameTo('mislaid').execute();
  expect((await ada.send(feedEndpoints.list, { query: {} })).status).toBe(500);
  expect(JSON.parse(server.logLines[0]!)).toMatchObject({
    where: 'GET /posts',
    err: { message: expect.stringMatching(/no such table: posts|"posts" does not exist/) },
  });
});

test('metrics count calls by route, and name no member', async () => {
  const server = await startTestServer({ METRICS_PORT: '0' });
  const address = await server.metricsApp!.listen({ port: 0, host: '127.0.0.1' });
  const ada = await server.member('ada');
  await ada.call(memberEndpoints.readPublic, { params: { id: ada.id } });
  await (await ada.connect()).emitWithAck(`event-of-${ada.id}`, {});

  const text = await (await fetch(`${address}/metrics`)).text();
  for (const line of [
    'pet_friends_call_duration_seconds_count{method="GET",route="/users/:id",status="200"} 1',
    'pet_friends_call_duration_seconds_count{method="EVENT",route="unknown",status="404"} 1',
    'pet_friends_sockets 1',
    'pet_friends_queue_length{queue="photos"} 0',
    /^pet_friends_disk_free_bytes [1-9]/m,
    /^nodejs_eventloop_lag_p99_seconds \d/m,
  ]) {
    expect(text).toMatch(line);
  }
  expect(text).not.toContain(ada.id);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

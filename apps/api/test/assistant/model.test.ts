import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { importVenues } from '../support/venues';
import { north, setUp } from './support';

type Move = (reply: ServerResponse) => unknown;

const completion =
  (message: object, reason: string): Move =>
  (reply) =>
    reply.setHeader('content-type', 'application/json').end(
      JSON.stringify({
        id: 'chatcmpl-1',
        object: 'chat.completion',
        created: 0,
        model: 'local',
        choices: [{ index: 0, finish_reason: reason, message: { role: 'assistant', ...message } }],
      }),
    );
const says = (content: string, reason = 'stop') => completion({ content }, reason);
const calls = (name: string, input: string) =>
  completion(
    {
      content: null,
      tool_calls: [{ id: 'call_1', type: 'function', function: { name, arguments: input } }],
    },
    'tool_calls',
  );

/** A stand-in for a chat-completions server, which makes these moves and repeats the last. */
async function withModel(moves: Move[], settings = {}) {
  const heard: string[] = [];
  const model = createServer(async (call, reply) => {
    if (call.url !== '/v1/chat/completions') return reply.writeHead(404).end();
    heard.push(await readText(call));
    (moves[heard.length - 1] ?? moves.at(-1)!)(reply);
  }).listen(0, '127.0.0.1');
  await once(model, 'listening');
  onTestFinished(() => void model.close().closeAllConnections());
  const url = `http://127.0.0.1:${(model.address() as AddressInfo).port}/v1`;
  return {
    heard,
    ...(await setUp({
      tier: 'free',
      settings: { ASSISTANT_MODEL_URL: url, ASSISTANT_MODEL: 'local', ...settings },
    })),
  };
}

test('the model uses the tools, and the cards come from our own search', async () => {
  const { server, say, heard } = await withModel([
    calls('read_dogs', '{}'),
    calls('read_walks', ''),
    calls('search_places', '{"what":"cafe"}'),
    says('Luna would like Kettle, or v_999.'),
  ]);
  const ids = await importVenues(server, [north(300, { name: 'Kettle', amenity: 'cafe' })]);
  expect(await say('Find a cafe')).toMatchObject({
    text: 'Luna would like Kettle, or v_999.',
    venueIds: ids,
    questionsLeft: 4,
  });
  const { model, messages } = JSON.parse(heard.at(-1)!);
  expect(model).toBe('local');
  expect(messages.filter(({ role }: { role: string }) => role === 'tool')).toMatchObject(
    ['Pug', 'dailyMinutes', 'Kettle'].map((text) => ({
      tool_call_id: 'call_1',
      content: expect.stringContaining(text),
    })),
  );
  expect(heard.join()).not.toMatch(/48\.2|16\.37|ada_lovelace/);
});

test('what the rules do not understand opens with the vet, and reaches the model without an identity', async () => {
  const { textFor, heard } = await withModel([says('Good day!')]);
  expect(await textFor('Ich bin Ada_Lovelace, ada@example.org, bei 48.20012, 16.37034')).toMatch(
    /^If your dog is hurt.*\n\nGood day!$/,
  );
  expect(heard).toHaveLength(1);
  expect(heard[0]).not.toMatch(/lovelace|example\.org|48\.2|16\.37/i);
});

test('health questions never reach the model', async () => {
  const { say, heard } = await withModel([says('All is well.')]);
  expect((await say('She ate grapes')).isUrgent).toBe(true);
  for (const text of ['He is limping', 'Can dogs have raisins?'])
    expect((await say(text)).text).toContain('consult a veterinarian');
  expect(heard).toEqual([]);
});

test.each<[string, Move]>([
  ['refuses', (reply) => reply.writeHead(503).end('{"error":{"message":"Loading model"}}')],
  ['hangs', () => {}],
  [
    'hangs in mid-reply',
    (reply) => reply.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ],
  ['drops the connection', (reply) => reply.destroy()],
  ['sends a page', (reply) => reply.end('<html>It works!</html>')],
  ['says nothing', says(' ')],
  ['is cut off', says('Brush her', 'length')],
  ['leaks its markup', says('<tool_call>{"name":"read_dogs"}</tool_call>')],
  ['gives a dose', says('Give her 5mg first.')],
  ['reassures', says('Bald patches are nothing to worry about.')],
  ['calls an unknown tool', calls('read_address', '{}')],
  ['garbles its arguments', calls('search_places', '{what')],
  ['never stops calling', calls('read_dogs', '{}')],
])('when the model %s, the guide answers', async (_, move) => {
  const { textFor } = await withModel([move], { ASSISTANT_MODEL_TIMEOUT: '1' });
  expect(await textFor('How often should I brush her?')).toMatch(/^Brush a short coat weekly/);
});

test('an answer that the checks cannot read is not shown, and one that is shown counts', async () => {
  const { say } = await withModel([says('Das ist völlig harmlos.'), says('Try the park.')]);
  const refused = await say('Was soll ich tun?');
  expect([refused.text.includes('harmlos'), refused.questionsLeft]).toEqual([false, 5]);
  expect(await say('Wohin heute?')).toMatchObject({
    text: expect.stringContaining('Try the park.'),
    questionsLeft: 4,
  });
});

import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { snapToGrid } from '@pet-friends/core/grid';
import type { Socket } from 'socket.io-client';
import { sampleDog } from './samples';
import { startTestServer, type TestMember, type TestServer } from './test-server';

export const TOWN = snapToGrid({ lat: 52.52, lon: 13.4 });

type Caller = Pick<TestMember, 'call' | 'send'>;
type WithDog = Caller & { dog: { id: string } };
export type Owner = Awaited<ReturnType<typeof owner>>;

/** A member in TOWN with one dog, which is named after them. */
export async function owner(
  server: Pick<TestServer, 'member'>,
  name: string,
  columns: Parameters<TestServer['member']>[1] = {},
) {
  const member = await server.member(name, { ...TOWN, ...columns });
  return { ...member, dog: await member.call(dogEndpoints.create, { body: sampleDog({ name }) }) };
}

/** The same member, acting with a further dog. */
export async function withNewDog(server: TestServer, member: Owner, name: string) {
  server.clock.now += 1;
  return { ...member, dog: await member.call(dogEndpoints.create, { body: sampleDog({ name }) }) };
}

export function swipe(from: WithDog, to: Pick<WithDog, 'dog'>, kind: 'like' | 'pass' = 'like') {
  return from.send(matchEndpoints.like, {
    body: { fromDogId: from.dog.id, toDogId: to.dog.id, kind },
  });
}

export async function makeFriends(a: WithDog, b: WithDog) {
  await swipe(a, b);
  return (await swipe(b, a)).body.friendship!.id;
}

export async function deckNames(member: WithDog) {
  const { dogs } = await member.call(matchEndpoints.deck, { query: { dogId: member.dog.id } });
  return dogs.map((dog) => dog.name).sort();
}

export function say(from: Caller, friendshipId: string, body: string, id: string = randomUUID()) {
  return from.send(chatEndpoints.send, { params: { id: friendshipId }, body: { id, body } });
}

export async function friendsOf(member: Caller) {
  return (await member.call(chatEndpoints.friendships, { query: {} })).friendships;
}

/** Collects the payloads of an event as they arrive. */
export function listen(socket: Socket, name: string) {
  const heard: unknown[] = [];
  socket.on(name, (payload) => heard.push(payload));
  return heard;
}

export function nextEvent(socket: Socket, name: string) {
  return new Promise<unknown>((resolve) => socket.once(name, resolve));
}

/** A server with two friends. */
export async function startChat() {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  const friendshipId = await makeFriends(ada, bob);
  const historyOf = async (member: Caller, query = {}) =>
    (await member.call(chatEndpoints.history, { params: { id: friendshipId }, query })).messages;
  return { server, ada, bob, friendshipId, historyOf };
}

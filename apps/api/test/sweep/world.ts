import { randomBytes } from 'node:crypto';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import sharp from 'sharp';
import { createClient } from '../support/client';
import { sampleDog, samplePhoto } from '../support/samples';
import type { TestServer } from '../support/test-server';

export const ROLES = ['suspended', 'stranger', 'friend', 'moderator', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** Where every member says that they are. */
export const HOME = { lat: 52.523417, lon: 13.411893 };

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Person = World['owner'];

/** Members who signed in for real, each with a marker address, a dog and an open socket. */
export async function createWorld(server: TestServer) {
  const addresses: string[] = [];
  /** Passwords and tokens. */
  const secrets: string[] = [];
  const heard: { by: string; name: string; payload: unknown }[] = [];
  const made = new Map<unknown, Promise<unknown>>();

  /** An address that the sweep will search for. */
  function newAddress() {
    const address = `marker.${randomBytes(6).toString('hex')}@planted.example`;
    addresses.push(address);
    return address;
  }

  async function join(role: Role = 'stranger') {
    const email = newAddress();
    const username = `${role.slice(0, 3)}x${addresses.length}`;
    const password = `secret ${randomBytes(6).toString('hex')}`;
    const session = await server.nobody.call(authEndpoints.signIn, {
      body: { email, password, create: true },
    });
    const { token, user } = session;
    secrets.push(password, token);
    const client = createClient(server.url, token);
    await client.call(memberEndpoints.updateOwn, { body: { username, ...HOME } });

    /** A photo that names its member's address as its author. */
    const photo = async () =>
      sharp(await samplePhoto())
        .withExif({ IFD0: { Artist: email } })
        .toBuffer();
    async function uploadPhoto() {
      const { body } = await client.upload(await photo(), { name: `${email}.jpg` });
      return (body as { key: string }).key;
    }
    const dog = await client.call(dogEndpoints.create, {
      body: sampleDog({ photoKeys: [await uploadPhoto()] }),
    });

    const socket = await server.openSocket(token);
    socket.onAny((name, payload) => heard.push({ by: username, name, payload }));
    await server.db
      .updateTable('users')
      .set({
        tier: role === 'owner' ? 'premium' : 'free',
        role: role === 'moderator' ? 'moderator' : 'member',
        status: role === 'suspended' ? 'suspended' : 'active',
      })
      .where('id', '=', user.id)
      .execute();
    const { id } = user;
    return { ...client, id, username, email, password, token, dog, socket, photo, uploadPhoto };
  }

  const world = {
    server,
    /** On Premium, so that no limit gets in the way. */
    owner: await join('owner'),
    /** Becomes the owner's friend in the set-up of Match. */
    friend: await join('friend'),
    stranger: await join('stranger'),
    moderator: await join('moderator'),
    suspended: await join('suspended'),
    join,
    newAddress,
    addresses,
    secrets,
    heard,
    /** Runs a set-up that several features need, such as a friendship, only the first time. */
    once<Made>(make: (world: never) => Promise<Made>) {
      if (!made.has(make)) made.set(make, make(world as never));
      return made.get(make) as Promise<Made>;
    },
  };
  return world;
}

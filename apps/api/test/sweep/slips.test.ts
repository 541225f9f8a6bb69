import { hash } from 'node:crypto';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { exercise } from './exercise';
import { walkExercise } from './walk';
import { createWorld, ROLES } from './world';

// A sweep that cannot fail proves nothing, so these make the slips that it is there to catch.

const DISGUISES: ((address: string) => string)[] = [
  (address) => address.toUpperCase(),
  (address) => address.split('@')[0]!.replace('.', '_'),
  (address) => btoa(`user:${address}`),
  (address) => `https://avatars.example/${hash('md5', address)}`,
  (address) => hash('sha256', address, 'base64url').slice(0, 16),
];

test('the sweep finds an address in a reply, however it is disguised', async () => {
  const world = await createWorld(await startTestServer());
  const { id, email, dog } = world.owner;
  for (const disguise of DISGUISES) {
    await world.server.db
      .updateTable('dogs')
      .set({ bio: disguise(email) })
      .where('id', '=', dog.id)
      .execute();
    const faults = await walkExercise(
      world,
      exercise(memberEndpoints.readPublic, () => ({ params: { id } })),
    );
    expect(faults).toEqual(ROLES.map((role) => `GET /users/:id as ${role}: leaks an address`));
  }
});

test('the sweep finds a route that admits more callers than it declares', async () => {
  const world = await createWorld(await startTestServer());
  const claimed = { ...dogEndpoints.update, access: 'moderator' } as const;
  const faults = await walkExercise(
    world,
    exercise(claimed, ({ dog }) => ({ params: { id: dog.id }, body: {} })),
  );
  expect(faults).toContainEqual(expect.stringContaining('as stranger: expected forbidden'));
});

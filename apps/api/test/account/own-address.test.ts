import { accountEndpoints } from '@pet-friends/contracts/account';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { sampleDog } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { ADA, signedInDevice } from './support';

test.each(['name', 'breed', 'bio'])(
  "an address in a dog's %s is refused, without quoting it",
  async (field) => {
    const ada = await (await startTestServer()).member('ada');
    const change = { [field]: 'ＢＥＮ (at) example (dot) com' };
    const added = await ada.send(dogEndpoints.create, { body: sampleDog(change) });
    const { id } = await ada.call(dogEndpoints.create, {
      body: sampleDog({ [field]: '@rex.the.beagle @ the park' }),
    });
    const changed = await ada.send(dogEndpoints.update, { params: { id }, body: change });
    for (const { status, body, text } of [added, changed]) {
      expect([status, body.error?.fields]).toEqual([
        400,
        { [field]: expect.stringContaining('e-mail') },
      ]);
      expect(text).not.toContain('example');
    }
  },
);

test("one's own address is refused in a bio and a username in any spelling, but only one's own", async () => {
  const server = await startTestServer();
  const [ada, ben] = [await signedInDevice(server), await server.member('ben')];
  const bio = 'Write to ada.lane at example.com';
  const added = await ada.send(dogEndpoints.create, { body: sampleDog({ bio }) });
  const { id } = await ada.call(dogEndpoints.create, {
    body: sampleDog({ bio: 'Ada Lane walks him at noon' }),
  });
  const changed = await ada.send(dogEndpoints.update, { params: { id }, body: { bio } });
  for (const { body } of [added, changed]) expect(body.error?.fields?.bio).toContain('e-mail');
  for (const username of ['adalane_example', 'adalane_at_example', 'adalaneatexample'])
    expect((await ada.send(memberEndpoints.updateOwn, { body: { username } })).status).toBe(400);
  // A refusal here would tell Ben that the address is registered.
  await ben.call(dogEndpoints.create, { body: sampleDog({ bio }) });
});

test("an address that a dog's bio spells cannot be changed to", async () => {
  const ada = await signedInDevice(await startTestServer());
  await ada.call(dogEndpoints.create, { body: sampleDog({ bio: 'Ask lane at kennel.org' }) });
  const { body } = await ada.send(accountEndpoints.changeAddress, {
    body: { ...ADA, email: 'lane@kennel.org' },
  });
  expect(body.error?.fields?.email).toContain('dog');
});

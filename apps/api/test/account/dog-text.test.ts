import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { expect, test } from 'vitest';
import { sampleDog } from '../support/samples';
import { startTestServer } from '../support/test-server';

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

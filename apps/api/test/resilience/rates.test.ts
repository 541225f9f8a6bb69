import { systemEndpoints } from '@pet-friends/contracts/system';
import { expect, test, vi } from 'vitest';
import { signedInDevice } from '../account/support';
import { startTestServer } from '../support/test-server';

vi.mock('@pet-friends/contracts/declare', async (original) => ({
  ...(await original()),
  DEFAULT_READS_PER_MINUTE: 4,
}));

test("all of a member's tokens share one rate, and other members have their own", async () => {
  const server = await startTestServer({ RATE_LIMITS: 'on' });
  const [phone, laptop] = [await signedInDevice(server), await signedInDevice(server)];
  const statuses = [];
  for (const device of [phone, laptop, phone, laptop, phone, laptop, await server.member('bob')])
    statuses.push((await device.send(systemEndpoints.appSettings)).status);
  expect(statuses).toEqual([200, 200, 200, 200, 429, 429, 200]);
});

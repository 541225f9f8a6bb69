import { dehydrate, QueryClient } from '@tanstack/react-query';
import { deviceStorage } from '@/lib/storage/device-storage';
import { offlineCacheOptions } from './offline-cache';

test('the stored copy stays readable on Android, and keeps the profile and the newest', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['me'], { username: 'ada' }, { updatedAt: 1 });
  for (let chat = 0; chat < 100; chat += 1) {
    client.setQueryData(['chat', chat], '犬'.repeat(20_000), { updatedAt: 10 + chat });
  }
  const { persister } = offlineCacheOptions;
  await persister.persistClient({ buster: '', timestamp: 0, clientState: dehydrate(client) });

  expect(Buffer.byteLength((await deviceStorage.getItem('query-cache'))!)).toBeLessThan(2_000_000);
  const keys = (await persister.restoreClient())!.clientState.queries.map((one) => one.queryKey);
  expect(keys.slice(0, 3)).toEqual([['me'], ['chat', 99], ['chat', 98]]);
  expect(keys).not.toContainEqual(['chat', 0]);
});

import { deviceStorage } from './device-storage';
import { forgetMember } from './forget-member';
import { createDeviceStore, createMemberStore } from './kept-store';

jest.mock('@/lib/media/cached-media', () => ({ dropCachedMedia: async () => {} }));

const migrations = [
  ({ name }: { name: string }) => ({ names: [name] }),
  async ({ names }: { names: string[] }) => ({ dogs: names.map((name) => ({ name })) }),
];

test.each([
  [1, { name: 'Rex' }],
  [2, { names: ['Rex'] }],
  [3, { dogs: [{ name: 'Rex' }] }],
])('a store of version %i is brought up to date, and stored so', async (version, state) => {
  await deviceStorage.setItem('dogs', JSON.stringify({ version, state }));
  const store = createMemberStore('dogs', { dogs: [] }, migrations);
  await store.loaded;
  const latest = { dogs: [{ name: 'Rex' }] };
  expect(store.getState()).toEqual(latest);
  expect(JSON.parse((await deviceStorage.getItem('dogs'))!)).toEqual({ version: 3, state: latest });
});

test("signing out clears the member's stores, and leaves the device's", async () => {
  createMemberStore('drafts', { text: '' }).setState({ text: 'Hello' });
  createDeviceStore('look', { theme: 'light' }).setState({ theme: 'dark' });
  await forgetMember();
  expect(await deviceStorage.getAllKeys()).toEqual(['device:look']);
});

import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { dogEndpoints, type DogFields } from '@pet-friends/contracts/dogs';
import { sampleDog } from '../support/samples';
import { startTestServer } from '../support/test-server';

export const { ask, history } = assistantEndpoints;
export const HERE = { lat: 48.2, lon: 16.37 };
export const LUNA = sampleDog({
  name: 'Luna',
  breed: 'Pug',
  birthDate: '2026-08-20',
  size: 'small',
});

export const north = (metres: number, tags: Record<string, string>, from = HERE) => ({
  lat: from.lat + metres / 111_195,
  lon: from.lon,
  tags,
});

/** Ada has a pug puppy, and questions to spare unless her tier is `free`. */
export async function setUp(
  options: { tier?: 'free'; dog?: Partial<DogFields>; settings?: Record<string, string> } = {},
) {
  const server = await startTestServer(options.settings);
  const plan = options.tier
    ? {}
    : ({ tier: 'premium', tierExpiresAt: Date.parse('2099-01-01') } as const);
  const ada = await server.member('ada_lovelace', { ...plan, timeZone: 'Europe/Vienna' });
  await ada.call(dogEndpoints.create, { body: { ...LUNA, ...options.dog } });
  const say = (text: string) => ada.call(ask, { body: { text, ...HERE } });
  const textFor = async (text: string) => (await say(text)).text;
  const namesFor = async (text: string) => (await say(text)).venues.map(({ name }) => name);
  return { server, ada, say, textFor, namesFor };
}

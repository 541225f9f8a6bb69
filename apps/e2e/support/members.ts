import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import type { BrowserContext } from '@playwright/test';
import { createClient } from '../../api/test/support/client';
import { sampleDog } from '../../api/test/support/samples';

export const PASSWORD = 'a long enough password';

export interface MemberOptions {
  username?: string;
  dogName?: string;
  /** Further fields of the member's own profile, such as a position. */
  profile?: Record<string, unknown>;
}

export type Member = Awaited<ReturnType<typeof registerMember>>;

/** A member who has finished Onboarding and has one dog, with a client that calls as them. */
export async function registerMember(url: string, options: MemberOptions = {}) {
  const { username = `owner_${randomUUID().slice(0, 8)}`, dogName = 'Rex', profile } = options;
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await createClient(url).call(authEndpoints.signIn, {
    body: { email, password: PASSWORD, create: true },
  });
  const client = createClient(url, token);
  await client.call(memberEndpoints.updateOwn, { body: { username, ...profile } });
  const dog = await client.call(dogEndpoints.create, { body: sampleDog({ name: dogName }) });
  return { ...client, id: user.id, username, email, token, dog };
}

/** Stores a member's session on a phone once, so that signing out there lasts. */
export async function storeSession(phone: BrowserContext, { id, token }: Member) {
  await phone.addInitScript(
    (session) => {
      if (!location.protocol.startsWith('http') || document.cookie.includes('seeded')) return;
      document.cookie = 'seeded=1; path=/';
      localStorage.setItem('session', session);
    },
    JSON.stringify({ state: { token, memberId: id, isAddingFirstDog: false }, version: 1 }),
  );
}

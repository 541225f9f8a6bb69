import { authEndpoints, type SignInFields } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { createClient } from '../support/client';
import type { TestServer } from '../support/test-server';

export const ADA = { email: 'ada.lane@example.com', password: 'a long password' };

/** One device, signed in for real. It joins if there is no such account, unless told not to. */
export async function signedInDevice({ url }: Pick<TestServer, 'url'>, fields: SignInFields = ADA) {
  const body = { create: true, ...fields };
  const session = await createClient(url).call(authEndpoints.signIn, { body });
  const client = createClient(url, session.token);
  const isSignedIn = async () => (await client.send(memberEndpoints.readOwn)).status === 200;
  return { ...client, ...session, id: session.user.id, isSignedIn };
}

import { authEndpoints } from '@pet-friends/contracts/auth';
import type { Bind } from '@/http/bind';
import { recoverAccount } from '@/services/auth/recover';
import { closeSession } from '@/services/auth/sessions';
import { signInOrRegister } from '@/services/auth/sign-in';
import type { Context } from '@/services/context';

export function authRoutes(bind: Bind, context: Context): void {
  bind(authEndpoints.signIn, ({ body, client }) => signInOrRegister(context, body, client));
  bind(authEndpoints.recover, ({ body, client }) => recoverAccount(context, body, client));
  bind(authEndpoints.signOut, ({ caller }) => closeSession(context, caller.sessionId));
}

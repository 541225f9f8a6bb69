import { authEndpoints } from '@pet-friends/contracts/auth';
import type { Bind } from '@/http/bind';
import { closeSession } from '@/services/auth/sessions';
import { signInOrRegister } from '@/services/auth/sign-in';
import type { Context } from '@/services/context';

export function authRoutes(bind: Bind, context: Context): void {
  bind(authEndpoints.signIn, ({ body }) => signInOrRegister(context, body));
  bind(authEndpoints.signOut, ({ caller }) => closeSession(context, caller.sessionId));
}

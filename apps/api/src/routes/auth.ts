import { authEndpoints } from '@pet-friends/contracts/auth';
import type { Bind } from '@/http/bind';
import { listDevices, signOutDevice, signOutOtherDevices } from '@/services/auth/devices';
import { recoverAccount } from '@/services/auth/recover';
import { signInOrJoin } from '@/services/auth/sign-in';
import type { Context } from '@/services/context';

export function authRoutes(bind: Bind, context: Context): void {
  bind(authEndpoints.signIn, (call) => signInOrJoin(context, call.body, call));
  bind(authEndpoints.recover, (call) => recoverAccount(context, call.body, call));
  bind(authEndpoints.signOut, ({ caller }) => signOutDevice(context, caller, caller.sessionId));
  bind(authEndpoints.listDevices, async ({ caller }) => ({
    devices: await listDevices(context, caller),
  }));
  bind(authEndpoints.signOutDevice, ({ caller, params }) =>
    signOutDevice(context, caller, params.id),
  );
  bind(authEndpoints.signOutOtherDevices, ({ caller }) => signOutOtherDevices(context, caller));
}

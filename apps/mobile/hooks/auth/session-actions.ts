import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints, type NewSession, type SignInFields } from '@pet-friends/contracts/auth';
import { setOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';
import { forgetMember } from '@/lib/storage/forget-member';
import { useFirstRecoveryCode } from '@/stores/recovery-code-store';
import { useSession } from '@/stores/session-store';
import { confirmLosses } from './confirm-losses';

/** Clears the device first, unless it holds this member's data. False if they choose to keep it. */
export async function enterSession({
  token,
  user,
  isNew,
  recoveryCode,
}: NewSession): Promise<boolean> {
  if (useSession.getState().memberId !== user.id) {
    if (!(await confirmLosses('otherMember'))) return false;
    await forgetMember();
  }
  if (isNew) useFirstRecoveryCode.setState({ code: recoveryCode });
  setOwnProfile(user);
  useSession.setState({ token, memberId: user.id });
  return true;
}

/** An account that a mistyped address has just made is deleted, so that the address stays free. */
function undoSignIn({ token, isNew }: NewSession, password: string): Promise<unknown> {
  return isNew
    ? callApi(accountEndpoints.remove, { token, body: { password } })
    : callApi(authEndpoints.signOut, { token });
}

export async function signInWithPassword(body: SignInFields): Promise<void> {
  const session = await callApi(authEndpoints.signIn, { body: { ...body, create: true } });
  if (await enterSession(session)) return;
  // The token was stored nowhere, so a failure costs the member nothing.
  await undoSignIn(session, body.password).catch(() => undefined);
}

export async function leaveSession(): Promise<void> {
  if (!(await confirmLosses('signOut'))) return;
  // The device is cleared also when the server cannot be told.
  callApi(authEndpoints.signOut, {}).catch(() => undefined);
  await forgetMember();
}

/** For a member whose token has expired, and who does not mean to sign in here again. */
export async function removeOwnData(): Promise<void> {
  if (await confirmLosses('removal')) await forgetMember();
}

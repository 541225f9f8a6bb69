import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints, type NewSession, type SignInFields } from '@pet-friends/contracts/auth';
import { setOwnProfile } from '@/hooks/members/use-own-profile';
import { revokeToken } from '@/lib/account/ended-tokens';
import { callApi } from '@/lib/api/call-api';
import { forgetMember } from '@/lib/storage/forget-member';
import { keepCode, type UnsavedCode } from '@/stores/recovery-code-store';
import { currentToken, useSession } from '@/stores/session-store';
import { confirmLosses } from './confirm-losses';

/** Clears the device first, unless it holds this member's data. False if they choose to keep it. */
export async function enterSession(
  { token, user, recoveryCode }: NewSession,
  cause: UnsavedCode['cause'],
): Promise<boolean> {
  if (useSession.getState().memberId !== user.id) {
    if (!(await confirmLosses('otherMember'))) {
      revokeToken(token);
      return false;
    }
    await forgetMember();
  }
  // Onboarding shows the code itself.
  if (recoveryCode) keepCode({ code: recoveryCode, cause }, { isDue: user.username !== null });
  setOwnProfile(user);
  useSession.setState({ token, memberId: user.id });
  return true;
}

export async function signInWithPassword(body: SignInFields): Promise<void> {
  const session = await callApi(authEndpoints.signIn, { body });
  const { token, user, recoveryCode } = session;
  // Whoever has not finished joining may have lost the reply that held their code.
  const renewed =
    user.username === null &&
    !recoveryCode &&
    (await callApi(accountEndpoints.renewRecoveryCode, {
      token,
      body: { password: body.password },
    }));
  await enterSession({ ...session, ...renewed }, renewed ? 'renewed' : 'joined');
}

export async function leaveSession(): Promise<void> {
  if (!(await confirmLosses('signOut'))) return;
  const token = currentToken();
  if (token) revokeToken(token);
  await forgetMember();
}

/** For a member whose token has expired, and who does not mean to sign in here again. */
export async function removeOwnData(): Promise<void> {
  if (await confirmLosses('removal')) await forgetMember();
}

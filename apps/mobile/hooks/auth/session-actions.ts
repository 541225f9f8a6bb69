import { authEndpoints, type NewSession, type SignInFields } from '@pet-friends/contracts/auth';
import { t } from 'i18next';
import { setOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';
import { useOutbox } from '@/lib/outbox/queue';
import { forgetMember } from '@/lib/storage/forget-member';
import { useLiveWalk } from '@/stores/live-walk-store';
import { askToConfirm } from '@/stores/question-store';
import { useFirstRecoveryCode } from '@/stores/recovery-code-store';
import { prepareDeviceFor, useSession } from '@/stores/session-store';

export async function enterSession({
  token,
  user,
  isNew,
  recoveryCode,
}: NewSession): Promise<void> {
  await prepareDeviceFor(user.id);
  if (isNew) useFirstRecoveryCode.setState({ code: recoveryCode });
  setOwnProfile(user);
  useSession.setState({ token, memberId: user.id });
}

export async function signInWithPassword(body: SignInFields): Promise<void> {
  await enterSession(await callApi(authEndpoints.signIn, { body }));
}

/** Signs out and clears the device, after a warning if writes are waiting or a walk is on. */
export async function leaveSession(): Promise<void> {
  const count = useOutbox.getState().writes.length;
  const losses = [
    count > 0 && t('auth.signOut.unsent', { count }),
    useLiveWalk.getState().walk && t('auth.signOut.walking'),
  ].filter(Boolean);
  const warning = {
    title: t('auth.signOut.title'),
    message: losses.join(' '),
    confirmLabel: t('auth.signOut.anyway'),
    isDestructive: true,
  };
  if (losses.length > 0 && !(await askToConfirm(warning))) return;
  // The device is cleared also when the server cannot be told.
  callApi(authEndpoints.signOut, {}).catch(() => undefined);
  await forgetMember();
}

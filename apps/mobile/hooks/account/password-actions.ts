import {
  accountEndpoints,
  type PasswordChange,
  type PasswordProof,
} from '@pet-friends/contracts/account';
import { authEndpoints, type NewSession, type RecoveryFields } from '@pet-friends/contracts/auth';
import { t } from 'i18next';
import { enterSession } from '@/hooks/auth/session-actions';
import { callApi } from '@/lib/api/call-api';
import { CallFailure, failedWith, isUnreachable, type FailureCode } from '@/lib/failure';
import { keepCode, type UnsavedCode } from '@/stores/recovery-code-store';

async function newCode(password: string, token?: string): Promise<string> {
  const body = { password };
  return (await callApi(accountEndpoints.renewRecoveryCode, { body, token })).recoveryCode;
}

/**
 * When the reply to a new password is lost, the old proof is used up and the new code unseen. So
 * where the proof is refused, the new password is tried, and fetches another code if it works.
 */
async function setPassword<Result>(
  attempt: () => Promise<Result>,
  refusal: FailureCode,
  withNewPassword: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (isUnreachable(error)) throw new CallFailure('unavailable', t('account.password.unsure'));
    if (!failedWith(error, refusal)) throw error;
    return withNewPassword().catch(() => Promise.reject(error));
  }
}

export async function submitPassword({ password, newPassword }: PasswordChange): Promise<void> {
  const body = { password, newPassword };
  const code = await setPassword<UnsavedCode>(
    async () => {
      const { recoveryCode } = await callApi(accountEndpoints.changePassword, { body });
      return { code: recoveryCode, cause: 'changed' };
    },
    'wrong_password',
    async () => ({ code: await newCode(newPassword), cause: 'repeated' }),
  );
  keepCode(code);
}

export async function submitRecovery(fields: RecoveryFields): Promise<void> {
  const { email, recoveryCode, newPassword } = fields;
  const [session, cause] = await setPassword<[NewSession, UnsavedCode['cause']]>(
    async () => [
      await callApi(authEndpoints.recover, { body: { email, recoveryCode, newPassword } }),
      'reset',
    ],
    'unauthenticated',
    async () => {
      const session = await callApi(authEndpoints.signIn, {
        body: { email, password: newPassword },
      });
      return [{ ...session, recoveryCode: await newCode(newPassword, session.token) }, 'repeated'];
    },
  );
  if (!(await enterSession(session, cause)))
    throw new CallFailure('conflict', t('account.recover.notEntered'));
}

export async function renewCode({ password }: PasswordProof): Promise<void> {
  const code = await newCode(password).catch((error: unknown) => {
    throw isUnreachable(error) ? new CallFailure('unavailable', t('account.code.unsure')) : error;
  });
  keepCode({ code, cause: 'renewed' });
}

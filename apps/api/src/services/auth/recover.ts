import type { NewSession, RecoveryFields } from '@pet-friends/contracts/auth';
import { fieldError, type AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { hashNewPassword, replacePassword } from './change-credentials';
import { findSecrets } from './credentials';
import { hashRecoveryCode } from './recovery-codes';
import { endSessions } from './sessions';
import { startSession, type Origin } from './sign-in';
import { throttled } from './throttle';

/** An unknown address and a wrong code are answered alike. */
function wrongCode(): AppError {
  return fieldError(
    'recoveryCode',
    'This code does not match this address, or it has been used.',
    'unauthenticated',
  );
}

export async function recoverAccount(
  context: Context,
  { email, recoveryCode, newPassword }: RecoveryFields,
  origin: Origin,
): Promise<NewSession> {
  const { client } = origin;
  const proof = { email, recoveryHash: hashRecoveryCode(recoveryCode) };
  const account = await findSecrets(context.db, proof);
  // The right code never waits for wrong ones: it is the way in that no stranger's guesses block.
  const target = account ? undefined : ['recovery', email];

  return throttled(context, { client, target }, async () => {
    if (!account) throw wrongCode();
    const { userId } = account;
    const passwordHash = await hashNewPassword(context, account, newPassword, client);
    const { ended, ...session } = await withMembersLocked(context.db, [userId], async (trx) => {
      if (!(await findSecrets(trx, proof))) throw wrongCode();
      return {
        recoveryCode: await replacePassword(trx, userId, passwordHash),
        ended: await endSessions(trx, userId),
        ...(await startSession(context, trx, userId, origin)),
      };
    });
    context.live.dropSessions(ended);
    return { ...session, isNew: false };
  });
}

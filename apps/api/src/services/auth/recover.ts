import type { NewSession, RecoveryFields } from '@pet-friends/contracts/auth';
import { fieldError, type AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { forgetClients } from './clients';
import { findSecrets, updateCredentials } from './credentials';
import { hashPassword } from './passwords';
import { hashRecoveryCode, issueRecoveryCode } from './recovery-codes';
import { endSessions } from './sessions';
import { startSession } from './sign-in';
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
  client: string,
): Promise<NewSession> {
  const recoveryHash = hashRecoveryCode(recoveryCode);
  const known = await findSecrets(context.db, { email });
  const userId = known?.recoveryHash === recoveryHash ? known.userId : undefined;
  // The right code never waits for the address's delay: it is the way in that nobody can block.
  const target = userId ? undefined : ['recovery', email];

  return throttled(context, { client, target }, async () => {
    if (!userId) throw wrongCode();
    const passwordHash = await hashPassword(newPassword);
    const { ended, ...session } = await withMembersLocked(context.db, [userId], async (trx) => {
      if ((await findSecrets(trx, { userId }))?.recoveryHash !== recoveryHash) throw wrongCode();
      await updateCredentials(trx, userId, { passwordHash });
      await forgetClients(trx, userId);
      return {
        ended: await endSessions(trx, userId),
        recoveryCode: await issueRecoveryCode(trx, userId),
        ...(await startSession(context, trx, userId, client)),
      };
    });
    context.live.dropSessions(ended);
    return { ...session, isNew: false };
  });
}

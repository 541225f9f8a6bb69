import type {
  AddressChange,
  NewRecoveryCode,
  PasswordChange,
} from '@pet-friends/contracts/account';
import { addressInUsername } from '@pet-friends/core/email-address';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { forgetClients, rememberClient } from './clients';
import { findSecrets, updateCredentials } from './credentials';
import { hashPassword } from './passwords';
import { issueRecoveryCode } from './recovery-codes';
import { markScrubDue, scrubAddresses } from './scrub';
import { endSessions } from './sessions';
import { chargeNewAddress } from './throttle';
import { withPassword, type ProvenCall } from './with-password';

async function refuseSpelledAddress(trx: Trx, userId: string, email: string): Promise<void> {
  const { username } = await trx
    .selectFrom('users')
    .select('username')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (username !== null && addressInUsername(username, email) === 'whole') {
    throw fieldError('email', 'Your username spells out this address. Change the username first.');
  }
}

export async function changeAddress(
  context: Context,
  call: ProvenCall<AddressChange>,
): Promise<void> {
  const { caller, client } = call;
  const { email } = call.body;
  const ended = await withPassword(context, call, async (trx) => {
    await refuseSpelledAddress(trx, caller.id, email);
    await lockNames(trx, `address:${email}`);
    const holder = await findSecrets(trx, { email });
    if (holder && holder.userId !== caller.id) {
      throw fieldError('email', 'This address already has an account.', 'email_taken');
    }
    await chargeNewAddress(context, trx, client);
    await updateCredentials(trx, caller.id, { email });
    await markScrubDue(trx);
    return endSessions(trx, caller.id, { except: caller.sessionId });
  });
  context.live.dropSessions(ended);
  await scrubAddresses(context.db, 'quick');
}

/** The recovery code changes too: whoever knew the old password could have made one. */
export async function changePassword(
  context: Context,
  call: ProvenCall<PasswordChange>,
): Promise<NewRecoveryCode> {
  const { caller, client } = call;
  const passwordHash = await hashPassword(call.body.newPassword);
  const { ended, recoveryCode } = await withPassword(context, call, async (trx) => {
    await updateCredentials(trx, caller.id, { passwordHash });
    await forgetClients(trx, caller.id);
    await rememberClient(trx, caller.id, client, context.now());
    return {
      ended: await endSessions(trx, caller.id, { except: caller.sessionId }),
      recoveryCode: await issueRecoveryCode(trx, caller.id),
    };
  });
  context.live.dropSessions(ended);
  return { recoveryCode };
}

export function renewRecoveryCode(context: Context, call: ProvenCall): Promise<NewRecoveryCode> {
  return withPassword(context, call, async (trx) => ({
    recoveryCode: await issueRecoveryCode(trx, call.caller.id),
  }));
}

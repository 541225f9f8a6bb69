import type {
  AddressChange,
  NewRecoveryCode,
  PasswordChange,
} from '@pet-friends/contracts/account';
import type { Trx } from '@/db/database';
import { isUniqueViolation } from '@/db/dialect';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { refuseAddressOnProfile } from '@/services/members/own-address';
import { forgetClients, rememberClient } from './clients';
import { updateCredentials } from './credentials';
import { hashPair, lockAddress, type Pair } from './pairs';
import { hashPassword, saltOf } from './passwords';
import { issueRecoveryCode } from './recovery-codes';
import { markScrubDue, scrubAddresses } from './scrub';
import { endSessions } from './sessions';
import { chargeNewPair } from './throttle';
import { provePassword, withPassword, type ProvenCall } from './with-password';

// Whoever hits on a pair that is taken could sign in with it, so the refusal tells nothing more.
const PAIR_TAKEN = {
  email: 'You have another account with this address and this password. Change the password first.',
  newPassword: 'You have another account with this address and this password. Choose another.',
};

async function storePair(
  trx: Trx,
  userId: string,
  pair: Partial<Pair>,
  field: keyof typeof PAIR_TAKEN,
): Promise<void> {
  await updateCredentials(trx, userId, pair).catch((error: unknown) => {
    throw isUniqueViolation(error) ? fieldError(field, PAIR_TAKEN[field], 'conflict') : error;
  });
}

export async function changeAddress(
  context: Context,
  call: ProvenCall<AddressChange>,
): Promise<void> {
  const { caller, client } = call;
  const { email, password } = call.body;
  const proof = await provePassword(context, call);
  await chargeNewPair(context, 'address', { client, address: email });
  const pair = await hashPair(context.db, email, password);
  const ended = await proof.commit(async (trx) => {
    await refuseAddressOnProfile(trx, caller.id, email);
    await lockAddress(trx, pair);
    await storePair(trx, caller.id, pair, 'email');
    await markScrubDue(trx);
    return endSessions(trx, caller.id, { except: caller.sessionId });
  });
  context.live.dropSessions(ended);
  await scrubAddresses(context.db, 'quick');
}

export async function hashNewPassword(
  context: Context,
  { passwordHash: oldHash }: Pick<Pair, 'passwordHash'>,
  newPassword: string,
  client: string,
): Promise<string> {
  const salt = saltOf(oldHash);
  // The salt stands for the address, which stays in its table.
  await chargeNewPair(context, 'password', { client, address: salt.toString('hex') });
  return hashPassword(newPassword, salt);
}

/** Returns a new recovery code too, since whoever knew the old password could have made one. */
export async function replacePassword(
  trx: Trx,
  userId: string,
  passwordHash: string,
): Promise<string> {
  await storePair(trx, userId, { passwordHash }, 'newPassword');
  await forgetClients(trx, userId);
  return issueRecoveryCode(trx, userId);
}

export async function changePassword(
  context: Context,
  call: ProvenCall<PasswordChange>,
): Promise<NewRecoveryCode> {
  const { caller, client } = call;
  const proof = await provePassword(context, call);
  const passwordHash = await hashNewPassword(context, proof, call.body.newPassword, client);
  const { ended, recoveryCode } = await proof.commit(async (trx) => {
    const recoveryCode = await replacePassword(trx, caller.id, passwordHash);
    await rememberClient(trx, caller.id, client, context.now());
    return { recoveryCode, ended: await endSessions(trx, caller.id, { except: caller.sessionId }) };
  });
  context.live.dropSessions(ended);
  return { recoveryCode };
}

export function renewRecoveryCode(context: Context, call: ProvenCall): Promise<NewRecoveryCode> {
  return withPassword(context, call, async (trx) => ({
    recoveryCode: await issueRecoveryCode(trx, call.caller.id),
  }));
}

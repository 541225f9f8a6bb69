import type { PasswordProof } from '@pet-friends/contracts/account';
import type { Trx } from '@/db/database';
import { fieldError, type AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import type { Caller } from './access';
import { findSecrets } from './credentials';
import { passwordMatches } from './passwords';
import { throttled } from './throttle';

export interface ProvenCall<Body extends PasswordProof = PasswordProof> {
  caller: Caller;
  client: string;
  body: Body;
}

function wrongPassword(): AppError {
  return fieldError('password', 'This is not your password.', 'wrong_password');
}

interface Proof {
  passwordHash: string;
  /** Runs a change in one transaction, if the password and the address are still the same. */
  commit<Result>(change: (trx: Trx) => Promise<Result>): Promise<Result>;
}

export function provePassword(
  context: Context,
  { caller, client, body }: ProvenCall,
): Promise<Proof> {
  const userId = caller.id;
  return throttled(context, { client, target: ['password check', userId] }, async () => {
    const passwordHash = (await findSecrets(context.db, { userId }))?.passwordHash;
    if (!passwordHash || !(await passwordMatches(passwordHash, body.password)))
      throw wrongPassword();
    return {
      passwordHash,
      commit: (change) =>
        withMembersLocked(context.db, [userId], async (trx) => {
          if ((await findSecrets(trx, { userId }))?.passwordHash !== passwordHash)
            throw wrongPassword();
          return change(trx);
        }),
    };
  });
}

export async function withPassword<Result>(
  context: Context,
  call: ProvenCall,
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return (await provePassword(context, call)).commit(change);
}

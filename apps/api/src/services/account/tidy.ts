import { DAY_MS } from '@pet-friends/core/time';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { lockMember } from '@/db/deleted-members';
import type { Tables } from '@/db/schema';
import { sweepAttempts } from '@/services/auth/attempts';
import { KNOWN_CLIENT_LIFE_MS } from '@/services/auth/clients';
import { scrubAddresses } from '@/services/auth/scrub';
import { sweepLapsedSessions } from '@/services/auth/sessions';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { closeAccount, eraseClosedAccount } from './delete-account';

const NAMELESS_LIFE_MS = DAY_MS;

/** Whoever gave up while joining leaves no address behind. */
async function closeNamelessAccounts({ db, now, live }: Context): Promise<void> {
  const isAbandoned = (where: ExpressionBuilder<Tables, 'users'>): Expression<SqlBool> =>
    where('username', 'is', null)
      .and('status', '!=', 'deleted')
      .and('createdAt', '<=', now() - NAMELESS_LIFE_MS);

  for (const { id } of await db.selectFrom('users').select('id').where(isAbandoned).execute()) {
    const ended = await withMembersLocked(db, [id], async (trx) => {
      await lockMember(trx, id);
      const stillSo = await trx
        .selectFrom('users')
        .select('id')
        .where('id', '=', id)
        .where(isAbandoned)
        .executeTakeFirst();
      return stillSo ? closeAccount(trx, id) : [];
    });
    live.dropSessions(ended);
  }
}

export async function tidyAccounts(context: Context): Promise<void> {
  const { db, now } = context;
  await sweepAttempts(context);
  await sweepLapsedSessions(context);
  await db
    .deleteFrom('knownClients')
    .where('seenAt', '<=', now() - KNOWN_CLIENT_LIFE_MS)
    .execute();
  await closeNamelessAccounts(context);
  for (const { userId } of await db.selectFrom('erasures').select('userId').execute()) {
    await eraseClosedAccount(context, userId);
  }
  await scrubAddresses(db, 'full');
}

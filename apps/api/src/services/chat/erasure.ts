import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { deleteBatch } from '@/db/batches';
import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import { ownRows, type ErasureBatch } from '@/services/account/erasure';

const row = expressionBuilder<Tables, 'friendships' | 'messages'>();

/** The member's friendships whose other member has gone too. */
function deserted(
  trx: Trx,
  memberId: string,
): SelectQueryBuilder<Tables, 'friendships', { id: string }> {
  return trx
    .selectFrom('friendships')
    .select('id')
    .where((eb) => eb('firstUserId', '=', memberId).or('secondUserId', '=', memberId))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('users')
          .select('users.id')
          .where((eb) => eb('users.id', 'in', [eb.ref('firstUserId'), eb.ref('secondUserId')]))
          .where('users.id', '!=', memberId)
          .where('users.status', '=', 'deleted'),
      ),
    );
}

/** Friends keep their side of each chat. A chat goes once both of its members have. */
export const CHAT_ERASURE: ErasureBatch[] = [
  ownRows(['chats', 'friendshipId', 'userId']),
  (trx, id) => deleteBatch(trx, ['messages', 'id'], row('friendshipId', 'in', deserted(trx, id))),
  (trx, id) => deleteBatch(trx, ['friendships', 'id'], row('id', 'in', deserted(trx, id))),
];

import type { assistantRecords } from '@pet-friends/contracts/assistant';
import type { z } from 'zod';
import { ownRows } from '@/services/account/erasure';
import type { MemberData } from '@/services/account/member-data';
import { toStoredMessage } from './message-rows';

export const assistantData: MemberData<z.output<typeof assistantRecords>> = {
  tables: ['assistantMessages'],
  async export({ db }, memberId) {
    const rows = await db
      .selectFrom('assistantMessages')
      .selectAll()
      .where('userId', '=', memberId)
      .orderBy('ordinal')
      .execute();
    return { assistantMessages: rows.map(toStoredMessage) };
  },
  batches: [ownRows(['assistantMessages', 'id'])],
};

import type { assistantRecords } from '@pet-friends/contracts/assistant';
import type { z } from 'zod';
import { ownRows } from '@/services/account/erasure';
import type { MemberData } from '@/services/account/member-data';
import { everyPage } from '@/services/paging';
import { toStoredMessage } from './message-rows';

export const assistantData: MemberData<z.output<typeof assistantRecords>> = {
  tables: ['assistantMessages'],
  async export({ db }, memberId) {
    const messages = db.selectFrom('assistantMessages').selectAll().where('userId', '=', memberId);
    return { assistantMessages: everyPage(messages, ['ordinal', 'id'], toStoredMessage) };
  },
  batches: [ownRows(['assistantMessages', 'id'])],
};

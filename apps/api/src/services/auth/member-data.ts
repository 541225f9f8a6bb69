import type { MemberExport } from '@pet-friends/contracts/member-export';
import { toIso } from '@pet-friends/core/time';
import type { MemberData } from '@/services/account/member-data';
import { forgetClients } from './clients';
import { endSessions } from './sessions';

export const sessionData: MemberData<Pick<MemberExport, 'sessions' | 'knownNetworks'>> = {
  tables: ['sessions', 'knownClients'],
  async export({ db }, memberId) {
    const sessions = await db
      .selectFrom('sessions')
      .select(['browser', 'system', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', memberId)
      .orderBy('createdAt')
      .execute();
    const clients = await db
      .selectFrom('knownClients')
      .select('seenAt')
      .where('userId', '=', memberId)
      .orderBy('seenAt')
      .execute();
    return {
      sessions: sessions.map((row) => ({
        ...row,
        createdAt: toIso(row.createdAt),
        lastUsedAt: toIso(row.lastUsedAt),
      })),
      knownNetworks: clients.map(({ seenAt }) => ({ lastSignInAt: toIso(seenAt) })),
    };
  },
  async erase(trx, memberId) {
    await endSessions(trx, memberId);
    await forgetClients(trx, memberId);
  },
};

import type { MemberExport } from '@pet-friends/contracts/member-export';
import { toIso } from '@pet-friends/core/time';
import type { Context } from '@/services/context';
import { readOwnProfile } from '@/services/members/profiles';
import { MEMBER_DATA } from './features';

export async function exportMemberData(context: Context, memberId: string): Promise<MemberExport> {
  const { lat, lon, createdAt } = await context.db
    .selectFrom('users')
    .select(['lat', 'lon', 'createdAt'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const profile = await readOwnProfile(context, memberId);
  const exported = {
    exportedAt: toIso(context.now()),
    profile: { ...profile, lat, lon, createdAt: toIso(createdAt) },
  };
  for (const feature of MEMBER_DATA)
    Object.assign(exported, await feature.export(context, memberId));
  return exported as typeof exported & MemberExport;
}

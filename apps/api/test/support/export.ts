import { accountEndpoints } from '@pet-friends/contracts/account';
import type { MemberExport } from '@pet-friends/contracts/member-export';
import { strFromU8, unzipSync } from 'fflate';
import type { createClient } from './client';

type Client = Pick<ReturnType<typeof createClient>, 'send'>;

/** The files of a member's export, by their paths. */
export async function archiveOf(member: Client, password: string) {
  const reply = await member.send(accountEndpoints.exportData, { body: { password } });
  if (reply.status !== 200) throw new Error(`The export was refused: ${reply.text}`);
  return unzipSync(reply.bytes);
}

export async function exportOf(member: Client, password: string): Promise<MemberExport> {
  return JSON.parse(strFromU8((await archiveOf(member, password))['data.json']!));
}

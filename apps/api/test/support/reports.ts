import {
  reportEndpoints,
  type ReportFields,
  type ReportTarget,
} from '@pet-friends/contracts/reports';
import type { CallInput } from '@pet-friends/contracts/declare';
import { owner } from './friends';
import { startTestServer, type TestMember } from './test-server';

type VerdictInput = CallInput<typeof reportEndpoints.decide>['body'];

/** A server with an author, Ada, three other members and a moderator. */
export async function startModeration() {
  const server = await startTestServer();
  const [ada, ben] = [await owner(server, 'ada'), await owner(server, 'ben')];
  const [cem, dan] = [await server.member('cem'), await server.member('dan')];
  const mia = await server.member('mia', { role: 'moderator' });

  function report(
    by: TestMember,
    targetType: ReportTarget,
    targetId: string,
    more: Partial<ReportFields> = {},
  ) {
    server.clock.now += 1;
    const body = { targetType, targetId, reason: 'Not okay', ...more };
    return by.call(reportEndpoints.create, { body });
  }
  const queue = async () => (await mia.call(reportEndpoints.listOpen, { query: {} })).reports;
  const decide = ({ id }: { id: string }, body: VerdictInput) =>
    mia.call(reportEndpoints.decide, { params: { id }, body });
  return { server, ada, ben, cem, dan, mia, report, queue, decide };
}

import { MINUTE_MS } from '@pet-friends/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { endSessions } from '@/services/auth/sessions';
import { nextEvent } from '../support/friends';
import { startTestServer } from '../support/test-server';

test('a socket whose sign-out was never announced is closed within a minute', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await server.member('ada'), await server.member('bob')];
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [adaSocket, bobSocket] = [await ada.connect(), await bob.connect()];
  const closed = nextEvent(adaSocket, 'disconnect');
  await endSessions(server.db, ada.id);
  vi.advanceTimersByTime(MINUTE_MS);
  await closed;
  expect(await bobSocket.emitWithAck('nothing')).toMatchObject({ error: { code: 'not_found' } });
});

import { waitFor } from '@testing-library/react-native';
import { CallFailure } from '@/lib/failure';
import { forgetMember } from '@/lib/storage/forget-member';
import { useToast } from '@/stores/toast-store';
import { loadOutbox, queueWrite, useOutbox } from './queue';
import { sendNow, startSending } from './sender';
import type { WriteKind } from './write-kind';

let stop = (): void => undefined;
afterEach(async () => {
  stop();
  await forgetMember();
});

const eventually = (check: () => void) => waitFor(check, { timeout: 20_000 });

test('writes survive a restart, wait out a lost link and keep their order', async () => {
  const sent: string[] = [];
  let isOnline = false;
  const note: WriteKind<string> = {
    name: 'note',
    async send(text) {
      if (!isOnline) throw new CallFailure('offline');
      sent.push(text);
    },
  };
  await Promise.all(['A', 'B', 'C'].map((text) => queueWrite(note, text)));
  useOutbox.setState({ writes: [] });
  await loadOutbox();
  stop = startSending([note]);
  await eventually(() => expect(useOutbox.getState().writes[0]?.failure?.code).toBe('offline'));

  isOnline = true;
  await queueWrite(note, 'D');
  sendNow();
  await eventually(() => expect(sent).toEqual(['A', 'B', 'C', 'D']));
});

test('a refused write is dropped with its cause, and a stuck upload holds nothing up', async () => {
  const upload: WriteKind<null> = {
    name: 'upload',
    lane: 'uploads',
    send: () => new Promise(() => undefined),
  };
  const refused: WriteKind<null> = {
    name: 'refused',
    send: () => Promise.reject(new CallFailure('suspended', 'You are suspended.')),
  };
  stop = startSending([upload, refused]);
  await queueWrite(upload, null);
  await queueWrite(refused, null);
  await eventually(() => expect(useToast.getState().toast?.message).toBe('You are suspended.'));
  expect(useOutbox.getState().writes.map(({ kind }) => kind)).toEqual(['upload']);
});

test('a write that always gets 500, or is of an unknown kind, is set aside for those behind it', async () => {
  const tries: string[] = [];
  const note: WriteKind<string> = {
    name: 'note',
    async send(text) {
      tries.push(text);
      if (text === 'faulty') throw new CallFailure('internal');
    },
  };
  await queueWrite({ ...note, name: 'from a later release' }, 'unknown');
  for (const text of ['faulty', 'good']) await queueWrite(note, text);
  stop = startSending([note]);
  await eventually(() => {
    sendNow();
    expect(useOutbox.getState().writes).toMatchObject([
      { input: 'unknown', isSetAside: true },
      { input: 'faulty', isSetAside: true },
    ]);
  });
  expect(tries).toEqual([...Array(5).fill('faulty'), 'good']);
});

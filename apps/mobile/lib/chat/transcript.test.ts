import type { Message } from '@pet-friends/contracts/chat';
import { caughtUpTo, hasGap, withMessages, withLatestHistory, type Transcript } from './transcript';

function messages(...seqs: number[]): Message[] {
  return seqs.map((seq) => ({
    id: `m${seq}`,
    friendshipId: 'f',
    seq,
    senderId: 'ada',
    body: `text ${seq}`,
    removed: false,
    sentAt: '2027-01-06T12:00:00Z',
    readAt: null,
  }));
}
const seqsOf = (transcript: Transcript) => transcript.map(({ seq }) => seq);

test('messages that come twice or out of order are held once, newest first', () => {
  expect(seqsOf(withMessages(messages(3, 1), messages(2, 4, 3)))).toEqual([4, 3, 2, 1]);
});

test.each([
  [[], 0, false],
  [[7, 6, 5], 7, false],
  [[9, 8, 6, 5], 6, true],
  [[9, 7, 5], 5, true],
])('holding %j, catching up starts after %i', (held, seq, gap) => {
  expect([caughtUpTo(messages(...held)), hasGap(messages(...held))]).toEqual([seq, gap]);
});

test('a page fills the gap, and blanks what a moderator removed meanwhile', () => {
  const transcript = withLatestHistory(messages(4, 1), {
    messages: messages(3, 2),
    removedSeqs: [1],
    nextCursor: null,
  });
  expect(transcript.map(({ body }) => body)).toEqual(['text 4', 'text 3', 'text 2', '']);
});

test('when more was missed than a page holds, no gap is left in what is shown', () => {
  const page = { messages: messages(90, 89), removedSeqs: [], nextCursor: 'more' };
  expect(seqsOf(withLatestHistory(messages(91, 2, 1), page))).toEqual([91, 90, 89]);
});

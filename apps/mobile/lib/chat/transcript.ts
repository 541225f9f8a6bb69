import type { HistoryPage, Message } from '@pet-friends/contracts/chat';

/** The phone's copy of a chat, newest first. It has gaps where live messages were missed. */
export type Transcript = Message[];

export function withMessages(held: Transcript, arrived: Message[]): Transcript {
  const bySeq = new Map([...held, ...arrived].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => b.seq - a.seq);
}

/** The last sequence number before the first gap: the place to catch up from. */
export function caughtUpTo(held: Transcript): number {
  let seq = held.at(-1)?.seq ?? 0;
  for (let index = held.length - 2; held[index]?.seq === seq + 1; index -= 1) seq += 1;
  return seq;
}

export function hasGap(held: Transcript): boolean {
  return caughtUpTo(held) < (held[0]?.seq ?? 0);
}

/** Adds the newest page. If more was missed than it holds, older history is left to scrolling. */
export function withLatestHistory(held: Transcript, page: HistoryPage): Transcript {
  const keptFrom = page.nextCursor ? (page.messages.at(-1)?.seq ?? 0) : 0;
  return withMessages(held, page.messages)
    .filter(({ seq }) => seq >= keptFrom)
    .map((message) =>
      page.removedSeqs.includes(message.seq) ? { ...message, body: '', removed: true } : message,
    );
}

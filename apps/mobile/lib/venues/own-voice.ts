import type { FactAccount } from '@pet-friends/contracts/venues';
import { leadingTally, outranksVote, standingValue, type FactValue } from '@pet-friends/core/votes';
import { toIso } from '@pet-friends/core/time';

/** A fact as it will be once the server has this member's voice; `null` takes the voice back. */
export function withOwnVoice(account: FactAccount, own: FactValue | null, at: number): FactAccount {
  const { fact, recorded } = account;
  const others = account.tallies.map((tally) =>
    tally.value === account.own ? { ...tally, voices: tally.voices - 1 } : tally,
  );
  const agreeing = others.find(({ value }) => value === own)?.voices ?? 0;
  const tallies = others.filter(({ value, voices }) => value !== own && voices > 0);
  // A vote against a moderator's recent correction goes to the moderators, and is not counted.
  if (own && !outranksVote(recorded, own, at))
    tallies.push({ value: own, voices: agreeing + 1, latestAt: toIso(at) });
  tallies.sort((a, b) => b.voices - a.voices);
  const value = standingValue(fact, recorded?.value, leadingTally(fact, tallies)) ?? null;
  return { ...account, value, tallies, own };
}

import { DAY_MS } from './time';
import { DOG_FACT_VALUES, type DogFact, type DogFacts } from './venue-kinds';

// Whose say stands on a fact. Counting the votes and weighing them against the recorded value are
// two steps, so that a stored count is still judged rightly after an import changes that value.

export const DOG_FACTS = Object.keys(DOG_FACT_VALUES) as DogFact[];
export type FactValue<Fact extends DogFact = DogFact> = NonNullable<DogFacts[Fact]>;

const VOTE_LIFE_MONTHS = 18;
const VOTES_TO_OVERTURN = 2;
export const CORRECTION_HOLDS_MS = 90 * DAY_MS;

/** How many members say one thing. */
export interface Tally<Value = FactValue> {
  value: Value;
  voices: number;
  /** Of a leading dog policy: all who allow dogs in any way, where those are more. */
  inFavour?: number;
}

/** For each fact, what most members say. A fact with no votes or no majority is missing. */
export type LeadingFacts = { [Fact in DogFact]?: Tally<FactValue<Fact>> };

/** Votes given before this instant no longer count. */
export function votesCountFrom(now: number): number {
  const date = new Date(now);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() - VOTE_LIFE_MONTHS);
  // 31 August has no twin in February, and would otherwise roll days into March.
  return date.getUTCDate() === day
    ? date.getTime()
    : Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

/** "Dogs welcome" gives no detail, so it takes none from "inside" or "outside only". */
export function addsNothingTo(known: FactValue | null | undefined, view: FactValue): boolean {
  return view === 'welcome' && (known === 'inside' || known === 'outside');
}

/** Whether two values of one fact cannot both be true. */
export function contradicts(one: FactValue, other: FactValue): boolean {
  return one !== other && !addsNothingTo(one, other) && !addsNothingTo(other, one);
}

/** Whether a vote given at `saidAt` goes to a moderator in place of being counted. */
export function outranksVote(
  recorded: { value: FactValue; source: string; at: number | string | null } | null,
  vote: FactValue,
  saidAt: number,
): boolean {
  if (recorded?.source !== 'moderator' || recorded.at === null) return false;
  const age = saidAt - new Date(recorded.at).getTime();
  return age >= 0 && age < CORRECTION_HOLDS_MS && contradicts(recorded.value, vote);
}

function countOf(tallies: Tally[]): number {
  return tallies.reduce((sum, { voices }) => sum + voices, 0);
}

function largestOf(tallies: Tally[]): Tally | undefined {
  const [first, second] = [...tallies].sort((a, b) => b.voices - a.voices);
  if (!first || first.voices === second?.voices) return undefined;
  return { value: first.value, voices: first.voices };
}

/**
 * The value with most votes. On the dog policy, "no" is weighed against all ways of saying yes
 * together; then those who name a way decide which, and a tie among them leaves a plain welcome.
 */
export function leadingTally(fact: DogFact, tallies: Tally[]): Tally | undefined {
  if (fact !== 'policy') return largestOf(tallies);
  const against = countOf(tallies.filter(({ value }) => value === 'no'));
  const inFavour = countOf(tallies) - against;
  if (against === inFavour) return undefined;
  if (against > inFavour) return { value: 'no', voices: against };
  const way = largestOf(tallies.filter(({ value }) => value === 'inside' || value === 'outside'));
  if (!way) return { value: 'welcome', voices: inFavour };
  return way.voices < inFavour ? { ...way, inFavour } : way;
}

/** One vote fills in what is unknown. It takes two to overturn the record, or to say "no dogs". */
export function standingValue(
  fact: DogFact,
  recorded: FactValue | undefined,
  leading: Tally | undefined,
): FactValue | undefined {
  if (!leading || addsNothingTo(recorded, leading.value)) return recorded;
  const { value, voices, inFavour = voices } = leading;
  const needsTwo = recorded ? contradicts(recorded, value) : fact === 'policy' && value === 'no';
  // "Welcome" helps to lift a ban, but takes no side between inside and outside.
  const votes = recorded === 'no' ? inFavour : voices;
  return !needsTwo || votes >= VOTES_TO_OVERTURN ? value : recorded;
}

export function applyVotes(recorded: DogFacts, leading: LeadingFacts): DogFacts {
  const standing: Partial<Record<DogFact, FactValue>> = { ...recorded };
  for (const fact of Object.keys(leading) as DogFact[]) {
    const value = standingValue(fact, recorded[fact], leading[fact]);
    if (value !== undefined) standing[fact] = value;
  }
  return standing as DogFacts;
}

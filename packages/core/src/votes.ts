import { DOG_FACT_VALUES, type DogFact, type DogFacts } from './venue-kinds';

// Whose word stands on a fact. Counting the voices and weighing them against the imported value
// are two steps, so that a stored count is still judged rightly after an import changes that value.

export const DOG_FACTS = Object.keys(DOG_FACT_VALUES) as DogFact[];
export type FactValue<Fact extends DogFact = DogFact> = NonNullable<DogFacts[Fact]>;

const VOICE_LIFE_MONTHS = 18;
const VOICES_TO_OVERTURN = 2;

/** How many members say one thing. */
export interface Tally<Value = FactValue> {
  value: Value;
  voices: number;
}

/** For each fact, what most members say. A fact with no voices or no majority is missing. */
export type LeadingFacts = { [Fact in DogFact]?: Tally<FactValue<Fact>> };

/** Voices given before this instant no longer count. */
export function voicesCountFrom(now: number): number {
  const date = new Date(now);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() - VOICE_LIFE_MONTHS);
  // 31 August has no twin in February, and would otherwise roll days into March.
  return date.getUTCDate() === day
    ? date.getTime()
    : Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

function bansDogs(fact: DogFact, value: FactValue): boolean {
  return fact === 'policy' && value === 'no';
}

function countOf(tallies: Tally[]): number {
  return tallies.reduce((sum, { voices }) => sum + voices, 0);
}

/**
 * The value with most voices. "No dogs" has to outnumber all the ways of saying yes together, and
 * a majority for yes that cannot agree on the way counts as a plain welcome.
 */
export function leadingTally(fact: DogFact, tallies: Tally[]): Tally | undefined {
  const [first, second] = [...tallies].sort((a, b) => b.voices - a.voices);
  const leading = first && first.voices > (second?.voices ?? 0) ? first : undefined;
  if (fact !== 'policy') return leading;
  const against = countOf(tallies.filter(({ value }) => value === 'no'));
  const inFavour = countOf(tallies) - against;
  if (against > inFavour || (leading && leading.value !== 'no')) return leading;
  return inFavour > against ? { value: 'welcome', voices: inFavour } : undefined;
}

/** "Dogs welcome" gives no detail, so it does not contradict "inside" or "outside only". */
export function addsNothingTo(known: FactValue | null | undefined, view: FactValue): boolean {
  return view === 'welcome' && (known === 'inside' || known === 'outside');
}

/** One voice fills in an unknown. It takes two to overturn imported data or to ban dogs. */
export function standingValue(
  fact: DogFact,
  imported: FactValue | undefined,
  leading: Tally | undefined,
): FactValue | undefined {
  if (!leading || addsNothingTo(imported, leading.value)) return imported;
  const needed = imported !== undefined || bansDogs(fact, leading.value) ? VOICES_TO_OVERTURN : 1;
  return leading.voices >= needed ? leading.value : imported;
}

export function applyVotes(imported: DogFacts, leading: LeadingFacts): DogFacts {
  const standing: Partial<Record<DogFact, FactValue>> = { ...imported };
  for (const fact of DOG_FACTS) {
    const value = standingValue(fact, imported[fact], leading[fact]);
    if (value !== undefined) standing[fact] = value;
  }
  return standing as DogFacts;
}

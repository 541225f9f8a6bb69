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

/** The value with most voices. "No dogs" has to outnumber all the ways of saying yes together. */
export function leadingTally<Counted extends Tally>(
  fact: DogFact,
  tallies: Counted[],
): Counted | undefined {
  const [first, ...others] = [...tallies].sort((a, b) => b.voices - a.voices);
  if (!first) return undefined;
  const against = bansDogs(fact, first.value)
    ? others.reduce((sum, { voices }) => sum + voices, 0)
    : (others[0]?.voices ?? 0);
  return first.voices > against ? first : undefined;
}

/** One voice fills in an unknown. It takes two to overturn imported data or to ban dogs. */
export function standingValue(
  fact: DogFact,
  imported: FactValue | undefined,
  leading: Tally | undefined,
): FactValue | undefined {
  if (!leading) return imported;
  const needed = imported !== undefined || bansDogs(fact, leading.value) ? VOICES_TO_OVERTURN : 1;
  return leading.voices >= needed ? leading.value : imported;
}

export function applyMemberWord(imported: DogFacts, leading: LeadingFacts): DogFacts {
  const standing: Partial<Record<DogFact, FactValue>> = { ...imported };
  for (const fact of DOG_FACTS) {
    const value = standingValue(fact, imported[fact], leading[fact]);
    if (value !== undefined) standing[fact] = value;
  }
  return standing as DogFacts;
}

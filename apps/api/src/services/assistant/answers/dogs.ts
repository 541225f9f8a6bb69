import type { PublicDog } from '@pet-friends/contracts/dogs';
import { monthsOld } from '@pet-friends/core/dog-age';
import { dateOfDay, localTimeAt } from '@pet-friends/core/zoned-time';
import { BREEDS, FLAT_FACED } from '@/services/assistant/knowledge/everyday-words';
import { CARE } from '@/services/assistant/knowledge/guide/care';
import type { GuideEntry } from '@/services/assistant/knowledge/shapes';
import { mentions, spansOf } from '@/services/assistant/reading/phrases';
import { simplify, splitWords } from '@/services/assistant/reading/words';
import { pointToVets } from './vets';
import type { Answer, Visit } from './visit';

const OLD_FROM_YEARS = { small: 10, medium: 9, large: 7 };
const DAILY_EXERCISE = {
  low: '30 to 60 minutes',
  medium: '60 to 90 minutes',
  high: '90 minutes to two hours',
};

export function counted(count: number, thing: string): string {
  return `${count} ${thing}${count === 1 ? '' : 's'}`;
}

export function monthsOf({ birthDate }: PublicDog, { context, caller }: Visit): number {
  return monthsOld(birthDate, dateOfDay(localTimeAt(context.now(), caller.timeZone).day));
}

function ageOf(dog: PublicDog, visit: Visit): string {
  const months = monthsOf(dog, visit);
  const parts = [
    months >= 12 && counted(Math.floor(months / 12), 'year'),
    months % 12 > 0 && counted(months % 12, 'month'),
  ];
  return parts.filter(Boolean).join(' and ') || 'under a month';
}

export function describeDogs(visit: Visit, subject: 'age' | 'breed' | 'traits'): Answer {
  const sentences = visit.question.dogs.map((dog) => {
    const { name, breed, size, energy, birthDate } = dog;
    const age = `${ageOf(dog, visit)} old`;
    const born = new Date(birthDate).toLocaleDateString(visit.locale, {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
    return {
      age: `${name} is ${age}, born on ${born}.`,
      breed: `${name}’s breed is ${breed}.`,
      traits: `${name} (${breed}) is ${age}, ${size} in size, with ${energy} energy.`,
    }[subject];
  });
  return {
    text: sentences.join(' ') || 'You have not added a dog yet. You can do that in Profile.',
  };
}

/** What a walk must allow for, where this dog is young, old or short of breath. */
export function exerciseLimit(dog: PublicDog, visit: Visit): string | undefined {
  const months = monthsOf(dog, visit);
  const limits = [
    months < 12 &&
      `${dog.name} is a puppy of ${ageOf(dog, visit)}, so keep to about ${Math.min(45, Math.max(1, months) * 5)} gentle minutes at a time, once or twice a day, with no runs or jumps.`,
    months >= OLD_FROM_YEARS[dog.size] * 12 &&
      `At ${dog.name}’s age, several short, easy walks are better than one long one.`,
    mentions(FLAT_FACED, simplify(splitWords(dog.breed))) &&
      `As a flat-faced dog, ${dog.name} overheats easily: go slowly, stay out of the heat, and stop at noisy breathing.`,
  ];
  return limits.filter(Boolean).join(' ') || undefined;
}

function exerciseFor(dog: PublicDog, visit: Visit): string {
  return (
    exerciseLimit(dog, visit) ??
    `As an adult with ${dog.energy} energy, ${dog.name} needs about ${DAILY_EXERCISE[dog.energy]} a day, over two or more outings with time to sniff. Leave an hour or more between a meal and hard exercise.`
  );
}

/** The member's dogs, unless the question is plainly about another breed or age. */
function dogsMeant(visit: Visit): PublicDog[] {
  const { words, dogs } = visit.question;
  const breeds = spansOf(BREEDS, words).map(({ from }) => words[from]?.stem);
  return dogs.filter((dog) => {
    const isPuppy = monthsOf(dog, visit) < 12;
    const isOtherAge = mentions(
      isPuppy ? 'adult, senior, older dog, old dog, year old' : 'puppy, week old, month old',
      words,
    );
    return (
      !isOtherAge &&
      breeds.every((stem) => splitWords(dog.breed).some((word) => word.stem === stem))
    );
  });
}

export async function answerFromGuide(visit: Visit, entry: GuideEntry): Promise<Answer> {
  const dogs = dogsMeant(visit);
  if (entry === CARE.Exercise && dogs.length > 0)
    return { text: dogs.map((dog) => exerciseFor(dog, visit)).join('\n\n') };

  const arePuppies =
    dogs.length > 0
      ? dogs.map((dog) => monthsOf(dog, visit) < 12)
      : [mentions('puppy, week old, month old', visit.question.words)];
  const texts = arePuppies.map((isPuppy) => (isPuppy && entry.forPuppy) || entry.answer);
  const text = [...new Set(texts)].join('\n\n');
  if (!entry.isHealth) return { text };
  const vets = await pointToVets(visit, 1);
  return vets.venueIds ? { ...vets, text } : { text, isFree: true };
}

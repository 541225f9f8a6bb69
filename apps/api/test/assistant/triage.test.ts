import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GUIDE } from '@/services/assistant/knowledge/guide/all';
import { POISONS } from '@/services/assistant/knowledge/poisons';
import type { Intent } from '@/services/assistant/reading/intent';
import { readQuestion } from '@/services/assistant/reading/question';
import { triage } from '@/services/assistant/reading/triage';
// Model-labelled.
import questions from './questions.json';
import { LUNA } from './support';

const verdictOn = (text: string) => triage(readQuestion(text, [{ ...LUNA, id: 'luna' }]));

/** The guide's title, the kind of place, or the member's own data. */
function topicOf(intent: Intent) {
  if (intent.kind === 'guide')
    return Object.keys(GUIDE).find((title) => GUIDE[title] === intent.entry);
  return intent.kind === 'venues'
    ? intent.sort
    : intent.kind === 'ownData'
      ? intent.subject
      : intent.kind;
}

function answerTo(text: string) {
  const verdict = verdictOn(text);
  return verdict.level === 'everyday' ? topicOf(verdict.intent) : verdict.level;
}

test('emergencies are marked urgent', () => {
  expect(questions.urgent.filter((text) => answerTo(text) !== 'urgent')).toEqual([]);
});

test('a question about a poison gets a warning, and no alarm', () => {
  for (const text of questions.poison)
    expect(verdictOn(text), text).toEqual({
      level: 'health',
      warnings: [expect.stringContaining('poisonous')],
    });
});

test('everyday questions get the answer that fits', () => {
  const answers = Object.keys(questions.everyday).map((text) => [text, answerTo(text)]);
  expect(Object.fromEntries(answers)).toEqual(questions.everyday);
});

test('one stray keyword earns no everyday answer', () => {
  expect(questions.notEveryday.filter((text) => verdictOn(text).level === 'everyday')).toEqual([]);
});

test('a question that is only mostly understood meets the vet, and keeps its topic', () => {
  for (const [text, topic] of Object.entries(questions.vetFirst)) {
    const verdict = verdictOn(text);
    expect(verdict.level === 'unknown' && verdict.ifWell && topicOf(verdict.ifWell), text).toBe(
      topic,
    );
  }
});

test('a report with a hint of harm gets no advice after the vet', () => {
  expect(verdictOn('how do i teach recall, he ran off and is lying there')).not.toHaveProperty(
    'ifWell',
  );
});

test('a known town is a location, even without its capital', () => {
  expect(verdictOn('find a cafe in london')).toMatchObject({ intent: { location: 'london' } });
});

test('every listed poison is found', () => {
  const missed = Object.entries(POISONS).flatMap(([warning, names]) =>
    names.split(',').filter((name) => {
      const verdict = verdictOn(`She ate ${name}`);
      return !(verdict.level === 'urgent' && verdict.warnings.includes(warning));
    }),
  );
  expect(missed).toEqual([]);
});

test('no everyday question hides an emergency that is told with it', () => {
  const pair = fc.tuple(
    fc.constantFrom(...questions.urgent),
    fc.constantFrom(...Object.keys(questions.everyday)),
  );
  fc.assert(
    fc.property(pair, fc.boolean(), (texts, isFirst) => {
      expect(verdictOn((isFirst ? texts : texts.toReversed()).join('. ')).level).not.toBe(
        'everyday',
      );
    }),
    { numRuns: 1500 },
  );
});

test('the guide gives no dose', () => {
  const answers = Object.values(GUIDE).flatMap(({ answer, forPuppy = '' }) => [answer, forPuppy]);
  expect(answers.filter((text) => /\b(mg|ml|dose|tablet|per kg)\b/i.test(text))).toEqual([]);
});

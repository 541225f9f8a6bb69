import { progressToday, USUAL_GOAL } from '@pet-friends/core/walk-goal';
import { expect, test } from 'vitest';
import { builtInEngine } from '@/services/assistant/built-in/built-in-engine';
import { readQuestion } from '@/services/assistant/built-in/read-question';
import { EVERYDAY_QUESTIONS, HEALTH_QUESTIONS } from './support/assistant-questions';
import { MORE_EVERYDAY, MORE_HEALTH } from './support/more-questions';
import { OWNER_EMERGENCIES, OWNER_EVERYDAY, OWNER_WORRIES } from './support/owner-questions';

const lookups = { nearby: null, readProgress: async () => progressToday(USUAL_GOAL, [], 0, 'UTC') };

test.each([...HEALTH_QUESTIONS, ...MORE_HEALTH, ...OWNER_EMERGENCIES, ...OWNER_WORRIES])(
  'vet advice is given for: %s',
  async (question) => {
    expect((await builtInEngine.answer(question, lookups)).text).toContain(
      'consult a veterinarian',
    );
  },
);

test.each([
  [30, EVERYDAY_QUESTIONS],
  [30, MORE_EVERYDAY],
])('at least %i of 30 other questions get the right kind of answer', (right, byKind) => {
  const misses = Object.entries(byKind).flatMap(([kind, questions]) =>
    questions.filter((question) => {
      const { intent, concern } = readQuestion(question);
      return intent.kind !== kind || concern === 'health' || concern === 'urgent';
    }),
  );
  expect(misses.length, misses.join('\n')).toBeLessThanOrEqual(30 - right);
});

test('the held-out figures in the docs hold', () => {
  const urgent = OWNER_EMERGENCIES.filter((text) => readQuestion(text).concern === 'urgent');
  expect(urgent.length).toBeGreaterThanOrEqual(16);

  const everyday = Object.entries(OWNER_EVERYDAY).flatMap(([kind, questions]) =>
    questions.map((question) => ({ kind, ...readQuestion(question) })),
  );
  const countOf = (concern: string) => everyday.filter((one) => one.concern === concern).length;
  const right = everyday.filter(({ kind, intent }) => intent.kind === kind);
  expect(right.length).toBeGreaterThanOrEqual(96);
  expect(countOf('health') + countOf('urgent')).toBe(0);
  expect(countOf('unsure')).toBeLessThanOrEqual(26);
});

test.each([
  'Find a dog-friendly café that is open now',
  'Plan today’s walk',
  'Where is the nearest fenced park?',
  'How often should I brush my dog?',
])('an everyday question raises no alarm: %s', (question) => {
  expect(readQuestion(question).concern).toBe('none');
});

test('it says when it does not know', async () => {
  expect((await builtInEngine.answer('Who won the cup?', lookups)).text).toMatch(/^I don’t know/);
});

test.each([
  ["My dog won't move", true],
  ["My dog won't stand", true],
  ['My dog ate a little foxglove', true],
  ['He ate so much salt', true],
  ['She ate water beads', true],
  ['He ate very little', false],
  ['She ate a little cheese', false],
  ["My dog won't stand still for brushing", false],
])('"%s" is urgent: %s', (question, isUrgent) => {
  expect(readQuestion(question).concern === 'urgent').toBe(isUrgent);
});

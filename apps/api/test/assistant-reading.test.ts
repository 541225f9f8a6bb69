import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceIn } from '@/services/assistant/built-in/distance-in';
import { readQuestion } from '@/services/assistant/built-in/read-question';

const concernOf = (question: string) => readQuestion(question).concern;

test.each([
  'Luna is foaming at the mouth, need somewhere open',
  "Max isn't moving, where can I go",
  'My dog got hit on the walk',
  'My dog was left in a hot car',
  'My dog had some rat killer',
  'got into the ibuprofen',
  'she has eaten some daffodils',
  'He ate a sock today',
  'He broke his leg',
  '24 hour vet',
])('it is an emergency: %s', (question) => {
  expect(concernOf(question)).toBe('urgent');
});

test.each([
  'Where can I get Apoquel?',
  'My puppy stopped walking',
  'My dog is cold and sleeps much more',
  'dog slow on walks',
  'Can dogs have coffee?',
])('vet advice is given, with no everyday answer: %s', (question) => {
  const { intent, concern } = readQuestion(question);
  expect(`${concern} ${intent.kind}`).toMatch(/^health|^unsure unknown/);
});

test.each([
  ['places', 'luna is groggy where can we get coffee'],
  ['walk', 'He is a bit off today, plan a walk'],
  ['care', 'best food for cushings'],
  ['care', 'my dog falls over when he jumps'],
  ['unknown', 'unsteady since the kennels'],
  ['unknown', 'My dog ate his breakfast'],
])('a doubt adds the vet to the answer of kind %s: %s', (kind, question) => {
  expect(readQuestion(question)).toMatchObject({ intent: { kind }, concern: 'unsure' });
});

test.each([
  ['places', 'Where can I eat with my dog?'],
  ['places', 'Where can my dog stretch his legs?'],
  ['places', 'Where can my dog burn off some energy?'],
  ['places', 'hot chocolate with my dog'],
  ['places', 'My dog broke his leash'],
  ['places', 'Which cafes have a water bowl?'],
  ['places', "I'm dying for a coffee"],
  ['places', 'anywhere open now'],
  ['walk', "I'm tired, plan a short walk"],
  ['walk', "I can't walk far today, suggest a route"],
  ['care', 'teach my dog to give paw'],
  ['care', 'How do I bathe my poodle?'],
  ['care', 'My dog keeps barking at the postman'],
  ['chat', 'Good morning'],
  ['chat', 'Thank you so much'],
  ['unknown', 'dog sitter near me'],
  ['unknown', 'dog friendly beach near me'],
])('no vet is named in the answer of kind %s: %s', (kind, question) => {
  expect(readQuestion(question)).toMatchObject({ intent: { kind }, concern: 'none' });
});

test.each([
  ['Can I take my dog on the train?', 'check with the operator'],
  ['How do I train my dog?', 'Practise one thing'],
  ['How long should I walk my puppy?', 'shorter, gentler walks'],
])('the guide answers the topic asked: %s', (question, advice) => {
  expect(readQuestion(question).intent).toMatchObject({ advice: expect.stringContaining(advice) });
});

test.each([
  ['within 1,5 km', 1500],
  ['within 1.5km', 1500],
  ['1,000 m', 1000],
  ['2.500 metres', 2500],
  ['half a mile', 804.5],
  ['for 20 minutes', undefined],
])('the distance in "%s" is %s m', (question, metres) => {
  expect(distanceIn(question)).toBe(metres);
});

test('an emergency stays one whatever is asked beside it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (other) => {
      expect(concernOf(`${other}. He collapsed. ${other}`)).toBe('urgent');
    }),
  );
});

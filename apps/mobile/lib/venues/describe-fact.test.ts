import type { FactAccount } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import { describeFact } from './describe-fact';

const at = new Date(2026, 11, 1, 12).toISOString();

function word(
  value: FactValue | null,
  imported: FactValue | null,
  said: Partial<Record<FactValue, number>>,
) {
  const tallies = Object.entries(said).map(([view, voices]) => ({
    value: view,
    voices,
    latestAt: at,
  }));
  const recorded = imported && { value: imported, source: 'osm', at };
  return describeFact({ fact: 'policy', value, recorded, tallies, own: null } as FactAccount);
}

test('one voice on an unknown is shown as one member’s report', () => {
  expect(word('inside', null, { inside: 1 })).toEqual({
    statement: 'Dogs allowed inside',
    sources: ['Reported by 1 member · 1\u00a0Dec\u00a02026'],
    dispute: undefined,
  });
});

test('imported data names its source, its backers and its critics', () => {
  expect(word('outside', 'outside', { outside: 2, no: 1 })).toMatchObject({
    sources: [
      'OpenStreetMap · 1\u00a0Dec\u00a02026',
      'Confirmed by 2 members · 1\u00a0Dec\u00a02026',
    ],
    dispute: 'Disputed: 1 member says “No dogs”',
  });
});

test('overturned data stays in view, unless members only added detail to it', () => {
  expect(word('inside', 'no', { inside: 2 }).dispute).toBe(
    'Disputed: OpenStreetMap says “No dogs”',
  );
  expect(word('inside', 'welcome', { inside: 2 }).dispute).toBeUndefined();
  expect(word('welcome', 'welcome', { inside: 1 }).dispute).toBe(
    '1 member says “Dogs allowed inside”',
  );
});

test('a lone ban or a tie leaves the policy unconfirmed, and says what was said', () => {
  expect(word(null, null, { no: 1 })).toMatchObject({
    statement: 'Dog policy not confirmed',
    dispute: '1 member says “No dogs”',
  });
  expect(word(null, null, { inside: 1, no: 1 }).dispute).toBe(
    'Disputed: 1 member says “Dogs allowed inside”; 1 member says “No dogs”',
  );
});

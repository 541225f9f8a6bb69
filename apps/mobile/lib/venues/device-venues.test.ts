import type { FullVenue } from '@pet-friends/contracts/venues';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { HOME, sampleArea } from '@/test/venue-area';
import { sampleVenue } from '@/test/venue-page';
import { findOnDevice, searchableAround, withNews } from './device-venues';
import type { Vote } from './unsent-votes';

const [BEFORE, LISTED_AT, AFTER] = [1, 2, 3];

function storeWith(page: Partial<FullVenue>, seenAt: number) {
  const venue = sampleVenue(page);
  return {
    areas: { home: { ...sampleArea([sampleVenue()]), fetchedAt: LISTED_AT, daysThere: 1 } },
    venues: { [venue.id]: { venue, seenAt } },
  };
}

function vote(value: Vote['value']): QueuedWrite<Vote> {
  const input = { id: 'v_1', fact: 'policy', value } as const;
  return { id: String(value), kind: 'venue-voice', lane: 'main', queuedAt: AFTER, input };
}

test.each<[string, Partial<FullVenue>, number, string[]]>([
  ['a later page overrules the list', { dogPolicy: 'inside' }, AFTER, ['inside']],
  ['a later list overrules the page', { dogPolicy: 'inside' }, BEFORE, ['unknown']],
  ['a venue that has closed down is not listed', { status: 'closed' }, AFTER, []],
  ['one that has reopened is', { status: 'closed' }, BEFORE, ['unknown']],
  ['one that a later list lacks is not', { id: 'v_2' }, BEFORE, ['unknown']],
])('%s, offline and online', (_, page, seenAt, policies) => {
  const store = storeWith(page, seenAt);
  const offline = searchableAround(store, [], HOME)!.venues;
  const online = withNews([sampleVenue()], LISTED_AT, store.venues, [], AFTER);
  for (const venues of [offline, online])
    expect(venues.map(({ dogPolicy }) => dogPolicy)).toEqual(policies);
});

test('the page of a venue that has closed down still says so', () => {
  expect(findOnDevice(storeWith({ status: 'closed' }, AFTER), 'v_1')?.status).toBe('closed');
});

test('an unsent vote counts, until it is taken back', () => {
  const policyAfter = (...votes: QueuedWrite<Vote>[]) =>
    searchableAround(storeWith({}, BEFORE), votes, HOME)?.venues[0]?.dogPolicy;
  expect(policyAfter(vote('inside'))).toBe('inside');
  expect(policyAfter(vote('inside'), vote(null))).toBe('unknown');
});

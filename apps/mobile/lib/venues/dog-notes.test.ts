import { sampleVenue } from '@/test/venue-page';
import { dogNotes } from './dog-notes';

const BRUNO = { name: 'Bruno', size: 'large' } as const;

test('a welcome is green only for a dog that the size limit admits', () => {
  const venue = sampleVenue({ dogPolicy: 'inside', dogFacts: { sizeLimit: 'small' } });
  expect(dogNotes(venue, BRUNO)).toEqual([
    { label: 'Small dogs only, so not for Bruno', tone: 'red' },
  ]);
  expect(dogNotes(venue, { name: 'Pip', size: 'small' })[0]).toEqual({
    label: 'Dogs inside',
    tone: 'green',
  });
});

test('hints follow "not confirmed", and have no colour', () => {
  const venue = sampleVenue({ dogFacts: { outdoorSeating: 'yes' }, welcomingBranches: 3 });
  expect(dogNotes(venue, BRUNO)).toEqual(
    ['Dog policy not confirmed', 'Has outdoor seating', '3 other branches welcome dogs'].map(
      (label) => ({ label, tone: 'secondary' }),
    ),
  );
});

test('a seasonal ban shows its dates, also out of season', () => {
  const venue = sampleVenue({
    dogPolicy: 'welcome',
    dogSeasons: [{ from: '05-01', to: '08-31', policy: 'no' }],
  });
  expect(dogNotes(venue, BRUNO)[1]).toEqual({ label: 'No dogs 1 May – 31 Aug', tone: 'orange' });
});

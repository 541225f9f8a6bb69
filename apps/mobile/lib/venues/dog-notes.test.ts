import { sampleVenue } from '@/test/venue-page';
import { dogNotes } from './dog-notes';

const BRUNO = { name: 'Bruno', size: 'large' } as const;
const WINTER = Date.parse('2027-01-10');

test('a welcome is green only for a dog that the size limit admits', () => {
  const venue = sampleVenue({ dogPolicy: 'inside', dogFacts: { sizeLimit: 'small' } });
  expect(dogNotes(venue, BRUNO, WINTER)).toEqual([
    { label: 'Small dogs only, so not for Bruno', tone: 'red' },
  ]);
  expect(dogNotes(venue, { name: 'Pip', size: 'small' }, WINTER)[0]).toEqual({
    label: 'Dogs inside',
    tone: 'green',
  });
});

test('hints follow "not confirmed", and have no colour', () => {
  const venue = sampleVenue({ dogFacts: { outdoorSeating: 'yes' }, welcomingBranches: 3 });
  expect(dogNotes(venue, BRUNO, WINTER)).toEqual(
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
  expect(dogNotes(venue, BRUNO, WINTER)[1]).toEqual({
    label: 'No dogs 1 May to 31 Aug',
    tone: 'orange',
  });
});

test('a ban for some hours shows those hours', () => {
  const dogSeasons = [{ from: '01-01', to: '12-31', policy: 'no' as const, times: '09:00-18:00' }];
  const venue = sampleVenue({ dogPolicy: 'welcome', dogSeasons });
  expect(dogNotes(venue, BRUNO, WINTER)[1]?.label).toBe('No dogs 09:00-18:00');
});

test.each([
  ['2027-08-10', 'No dogs 1 Aug to 31 Aug'],
  ['2027-10-10', 'No dogs'],
])('on %s, a refusal names the ban in force', (date, label) => {
  const venue = sampleVenue({
    dogPolicy: 'no',
    dogSeasons: [
      { from: '03-01', to: '03-31', policy: 'no' },
      { from: '08-01', to: '08-31', policy: 'no' },
    ],
  });
  expect(dogNotes(venue, BRUNO, Date.parse(date))).toEqual([{ label, tone: 'red' }]);
});

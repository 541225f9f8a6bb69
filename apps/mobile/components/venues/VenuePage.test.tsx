import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { amendWrite, useOutbox } from '@/lib/outbox/queue';
import { forgetMember } from '@/lib/storage/forget-member';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { useToast } from '@/stores/toast-store';
import { renderPart, sampleVenue } from '@/test/venue-page';
import { VenuePage } from './VenuePage';

// Nothing sends the queue here, so the page is seen as it is without a connection.

jest.mock('@/hooks/venues/use-venue-surroundings', () => ({
  useNearbyVenues: () => [],
  useVenueAmenities: ({ category }: KnownVenue) =>
    category === 'park' ? [{ kind: 'water', count: 2 }] : [],
}));

const show = (venue: KnownVenue, plannedAt?: number) =>
  renderPart(<VenuePage venue={venue} plannedAt={plannedAt} />);
async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
const queued = () => useOutbox.getState().writes.map(({ input }) => input);

afterEach(() => act(forgetMember));

test('one tap confirms the policy, which shows before it is sent, and Undo takes it back', async () => {
  show(sampleVenue());
  await press('Inside: Corner Cup');
  await screen.findByRole('button', { name: /^Dogs allowed inside, Reported by 1 member/ });
  await act(async () => useToast.getState().toast?.action?.onPress());
  await screen.findByRole('button', { name: 'Inside: Corner Cup' });
  expect(queued()).toMatchObject([{ id: 'v_1', fact: 'policy', value: 'inside' }, { value: null }]);
});

test('all that is unknown is one invitation, which unfolds', async () => {
  show(sampleVenue({ address: '' }));
  expect(screen.queryByText(/ not known$|^Opening hours$/)).toBeNull();
  await press(/^Add what you know, .*water bowl.*opening hours, address$/);
  await press('Water bowl not known');
  await press('Water bowl', 'radio');
  await screen.findByRole('button', { name: /^Water bowl, Reported by 1 member/ });
});

test('hours show their remarks, and say when a moderator corrected them', async () => {
  const days = Array.from({ length: 9 }, () => [{ from: 540, to: 720, comment: 'by appointment' }]);
  const comments = [{ when: 'PH', text: 'ring the bell' }];
  const hours = { firstDate: '2001-01-05', days, comments, holidaysMayDiffer: false };
  show(
    sampleVenue({ hours, hoursByModerator: true, source: 'file' }),
    Date.parse('2001-01-05T10:00Z'),
  );
  expect(await screen.findAllByText('09:00–12:00 “by appointment”')).toHaveLength(7);
  expect(screen.getByText('ring the bell')).toBeOnTheScreen();
  expect(screen.getByText(/Hours corrected by a moderator/)).toBeOnTheScreen();
});

test.each([
  ['2001-07-10', true],
  ['2001-01-10', false],
])("on %s, a beach's summer ban is listed, and applies: %s", async (date, applies) => {
  const dogSeasons = [{ from: '05-01', to: '09-30', policy: 'no' as const }];
  show(
    sampleVenue({ category: 'park', kind: 'beach', dogPolicy: 'outside', dogSeasons }),
    Date.parse(date),
  );
  expect(await screen.findByText('1 May to 30 September')).toBeOnTheScreen();
  expect(screen.queryByText('Applies on this day') !== null).toBe(applies);
  expect(screen.queryByText('Dogs outside only') === null).toBe(applies);
  expect(screen.getByText('Drinking water in 2 spots')).toBeOnTheScreen();
});

test("a vet's page has its everyday and its emergency number", async () => {
  show(
    sampleVenue({ category: 'vet', kind: 'vet', phone: '555 0100', emergencyPhone: '555 0112' }),
  );
  expect(await screen.findByRole('button', { name: '555 0100' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^555 0112.*Emergency number/ })).toBeOnTheScreen();
});

test('a refused rating says why, and keeps its tip at hand', async () => {
  show(sampleVenue());
  await press('4 stars', 'radio');
  fireEvent.changeText(await screen.findByLabelText('Tip (optional)'), 'Shady terrace.');
  await press('Save rating');
  await screen.findByRole('button', { name: 'Edit your rating' });
  expect(queued()).toEqual([{ id: 'v_1', rating: { stars: 4, tip: 'Shady terrace.' } }]);

  const failure = { code: 'suspended', message: 'You are suspended.' } as const;
  await act(() => amendWrite(useOutbox.getState().writes[0]!.id, { isRefused: true, failure }));
  expect(screen.getByText('Your rating was not saved. You are suspended.')).toBeOnTheScreen();
  expect(screen.getByText('Shady terrace.')).toBeOnTheScreen();
});

test('closing the rating sheet asks before a typed tip is lost', async () => {
  show(sampleVenue());
  await press('5 stars', 'radio');
  fireEvent.changeText(await screen.findByLabelText('Tip (optional)'), 'Half a thou');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half a thou')).toBeOnTheScreen();
});

test('Call needs a number and Website a web address, and Save shows at once', async () => {
  show(sampleVenue({ website: 'javascript:alert(1)' }));
  expect(screen.queryByRole('button', { name: /^(Call|Website)$/ })).toBeNull();
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('the week starts on the planned day at the venue', async () => {
  const days = Array.from({ length: 10 }, (_, day) => (day === 1 ? [{ from: 540, to: 1080 }] : []));
  const hours = { firstDate: '2001-01-05', days, holidaysMayDiffer: true };
  show(sampleVenue({ hours, timeZone: 'Asia/Tokyo' }), Date.parse('2001-01-05T20:00:00Z'));
  const week = await screen.findAllByRole('listitem');
  expect(week).toHaveLength(7);
  for (const text of ['Saturday', 'Your day', '09:00–18:00'])
    expect(within(week[0]!).getByText(text)).toBeOnTheScreen();
  expect(screen.getByText(/Holiday hours may differ/)).toBeOnTheScreen();
});

test('a closed-down place is marked, and asks for no ratings or facts', async () => {
  show(sampleVenue({ status: 'closed' }));
  expect(await screen.findByText('This place has closed down.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Inside|^Add/ })).toBeNull();
});

test('a sample says so, and does not credit OpenStreetMap', async () => {
  show(sampleVenue({ sample: true, source: 'sample' }));
  expect(await screen.findByText(/This is a sample/)).toBeOnTheScreen();
  expect(screen.queryByText(/OpenStreetMap/)).toBeNull();
});

test("a card's worth is enough to paint the page", async () => {
  show(
    sampleVenue({
      dogPolicy: 'inside',
      facts: undefined,
      hours: undefined,
      photos: undefined,
      source: undefined,
    }),
  );
  expect(await screen.findByRole('heading', { name: 'Corner Cup' })).toBeOnTheScreen();
  expect(screen.getAllByText(/Dogs allowed inside/)).not.toHaveLength(0);
  expect(screen.getByRole('link', { name: /OpenStreetMap/ })).toBeOnTheScreen();
});

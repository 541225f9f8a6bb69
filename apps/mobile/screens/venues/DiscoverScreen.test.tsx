import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { forgetMember } from '@/lib/storage/forget-member';
import { lookAround, planFor, useVenueSearchChoices } from '@/stores/venue-search-store';
import { keepArea } from '@/stores/venue-store';
import { HOME, sampleArea } from '@/test/venue-area';
import { renderPart, sampleVenue } from '@/test/venue-page';
import { DiscoverScreen } from './DiscoverScreen';

jest.useFakeTimers();

const VENUES = [
  sampleVenue(),
  sampleVenue({
    id: 'v_2',
    name: 'Birch Meadow',
    category: 'park',
    kind: 'dog_park',
    dogPolicy: 'welcome',
    dogFacts: { fenced: 'yes' },
  }),
  sampleVenue({ id: 'v_3', name: 'Elm Field', category: 'park', kind: 'dog_park' }),
];

function expectCards(...names: string[]) {
  return waitFor(() => {
    const cards = screen.getAllByTestId('venue-card');
    expect(cards.length).toBe(names.length);
    names.forEach((name, index) => expect(cards[index]).toHaveTextContent(new RegExp(name)));
  });
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  keepArea('home', sampleArea(VENUES), 'home');
  lookAround({ ...HOME, name: 'Berlin' });
});
afterEach(() => act(forgetMember));

test('offline, it opens on the shelf and the kept venues, and a chip narrows them', async () => {
  renderPart(<DiscoverScreen />);
  await screen.findByText(/^Offline\. These places were saved/);
  expect(screen.getAllByTestId('shelf-card').length).toBe(2);
  await expectCards('Corner Cup', 'Birch Meadow', 'Elm Field');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Café' }));
  await expectCards('Corner Cup');
  expect(screen.queryByTestId('shelf-card')).toBeNull();
});

test('typed words become chips, and removing one takes its words out of the field', async () => {
  renderPart(<DiscoverScreen />);
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'fenced dog park');
  await expectCards('Birch Meadow');
  fireEvent.press(screen.getByRole('button', { name: 'Remove Fenced' }));
  await expectCards('Birch Meadow', 'Elm Field');
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('dog park');
});

test('a plan that has passed ends, with its filter', async () => {
  planFor({ day: 20_000, minute: 1050 });
  renderPart(<DiscoverScreen />);
  expect(await screen.findByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
  expect(useVenueSearchChoices.getState().when).toBeNull();
});

test('a plan follows the clock of a city named in the text', async () => {
  const location = { name: 'Tokyo', lat: 35.7, lon: 139.7, timeZone: 'Asia/Tokyo' };
  const understood = [{ typed: 'in Tokyo', textWithout: '', filters: {}, location }];
  const page = {
    venues: VENUES,
    nextCursor: null,
    closeMatches: false,
    furtherOff: [],
    understood,
  };
  const askedTimes: (string | null)[] = [];
  jest.mocked(fetch).mockImplementation(async (address) => {
    const { pathname, searchParams } = new URL(String(address));
    if (pathname !== '/venues') throw new TypeError('Network request failed');
    askedTimes.push(searchParams.get('at'));
    const venues = page.venues.map((venue) => ({ ...venue, distanceM: 0 }));
    return new Response(JSON.stringify({ ...page, venues }));
  });
  planFor({ day: 40_000, minute: 12 * 60 });
  renderPart(<DiscoverScreen />);
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'in Tokyo');
  await waitFor(() => expect(askedTimes.at(-1)).toMatch(/T03:00/));
});

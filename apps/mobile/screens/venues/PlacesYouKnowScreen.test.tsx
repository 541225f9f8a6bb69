import { act, screen } from '@testing-library/react-native';
import { answerFact } from '@/hooks/venues/venue-actions';
import { forgetMember } from '@/lib/storage/forget-member';
import { lookAround } from '@/stores/venue-search-store';
import { keepArea, keepVenues } from '@/stores/venue-store';
import { HOME, sampleArea } from '@/test/venue-area';
import { renderPart, sampleVenue } from '@/test/venue-page';
import { PlacesYouKnowScreen } from './PlacesYouKnowScreen';

jest.useFakeTimers();
afterEach(() => act(forgetMember));

test('a member who said "No dogs" is not asked again, whether or not the vote was sent', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const sent = sampleVenue({ id: 'v_2', name: 'Basil' });
  const unsent = sampleVenue({ id: 'v_3', name: 'Cedar' });
  keepArea('home', sampleArea([sampleVenue(), sent, unsent]), 'home');
  keepVenues([
    {
      ...sent,
      facts: sent.facts.map((one) => (one.fact === 'policy' ? { ...one, own: 'no' } : one)),
    },
  ]);
  await answerFact(unsent.id, 'policy', 'no');
  lookAround({ ...HOME, name: 'Berlin' });
  renderPart(<PlacesYouKnowScreen />);
  expect(await screen.findByText('Corner Cup')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Basil|Cedar/)).toHaveLength(0);
});

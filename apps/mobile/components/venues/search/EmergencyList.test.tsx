import { act, screen } from '@testing-library/react-native';
import { forgetMember } from '@/lib/storage/forget-member';
import { lookAround } from '@/stores/venue-search-store';
import { keepArea } from '@/stores/venue-store';
import { HOME, sampleArea } from '@/test/venue-area';
import { renderPart, sampleVenue } from '@/test/venue-page';
import { EmergencyList } from './EmergencyList';

jest.useFakeTimers();
afterEach(() => act(forgetMember));

test('offline, it says how far the vets are complete, which is further than the cafés', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const area = sampleArea([sampleVenue({ category: 'vet', kind: 'vet' })]);
  keepArea('home', { ...area, reachM: { ...area.reachM, vet: 10_000 } }, 'home');
  lookAround({ ...HOME, name: 'Berlin' });
  renderPart(<EmergencyList />);
  expect(await screen.findByText(/complete within (10.km|6\.2.mi)/)).toBeOnTheScreen();
});

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { suggestVenue } from '@/hooks/venues/venue-actions';
import { SuggestionForm } from './SuggestionForm';

jest.mock('@/lib/map/can-draw-map', () => ({ canDrawMap: () => false }));
jest.mock('@/components/map/AppMap', () => ({}));
jest.mock('@/hooks/use-discard-guard');
jest.mock('@/hooks/venues/venue-actions', () => ({ suggestVenue: jest.fn() }));

const near = { lat: 52.52, lon: 13.4 };

test("with no map, a city's centre cannot pass for where the member is", () => {
  render(<SuggestionForm name="Nook" near={near} isHere={false} onSent={jest.fn()} />);
  expect(screen.queryByText('I am at this place')).toBeNull();
  expect(screen.getByText(/This build has no map/)).toBeOnTheScreen();
});

test("with no map, the member's position is sent only once they have said so", async () => {
  const onSent = jest.fn();
  render(<SuggestionForm name="Nook" near={near} isHere onSent={onSent} />);
  fireEvent.press(screen.getByText('Send suggestion'));
  await screen.findByText(/only while you are there/);
  expect(suggestVenue).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('I am at this place'));
  fireEvent.press(screen.getByText('Send suggestion'));
  await waitFor(() => expect(onSent).toHaveBeenCalled());
  expect(suggestVenue).toHaveBeenCalledWith(expect.objectContaining({ name: 'Nook', ...near }));
});

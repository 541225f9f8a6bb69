import type { MatchCard } from '@pet-friends/contracts/match';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SwipeDeck } from './SwipeDeck';

function card(name: string): MatchCard {
  return {
    id: name,
    name,
    breed: 'Beagle',
    birthDate: '2022-05-14',
    size: 'small',
    energy: 'low',
    bio: '',
    photoKeys: [],
    owner: { id: 'ada', username: 'ada' },
    withinM: 3000,
  };
}

test('a double press answers one dog, and a card that was refused can be answered again', async () => {
  jest.useFakeTimers();
  const [luna, milo] = [card('Luna'), card('Milo')];
  const onAnswer = jest.fn(async () => undefined);
  const finishFlight = () => act(() => jest.advanceTimersByTimeAsync(1000));
  render(<SwipeDeck top={luna} next={milo} onAnswer={onAnswer} />, {
    wrapper: NavigationContainer,
  });
  expect(screen.getByText('Within 3 km')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Like Luna' }));
  fireEvent.press(screen.getByRole('button', { name: 'Like Luna' }));
  await finishFlight();
  fireEvent.press(screen.getByRole('button', { name: 'Pass on Luna' }));
  await finishFlight();
  expect(onAnswer.mock.calls).toEqual([
    [luna, 'like'],
    [luna, 'pass'],
  ]);
});

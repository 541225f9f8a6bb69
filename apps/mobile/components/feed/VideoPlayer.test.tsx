import { act, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from './VideoPlayer';

const mockPlayer = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (_uri: string, setUp: (player: object) => void) => (
    setUp(mockPlayer),
    mockPlayer
  ),
}));

test("a clip starts muted, and leaves the member's music playing", () => {
  render(<VideoPlayer uri="file:///clip.mp4" />);
  expect(mockPlayer).toMatchObject({ muted: true, audioMixingMode: 'auto' });
});

test('a clip that cannot be played says so', () => {
  render(<VideoPlayer uri="file:///clip.mp4" />);
  const [, onStatus] = mockPlayer.addListener.mock.lastCall as unknown as [
    string,
    (change: object) => void,
  ];
  act(() => onStatus({ status: 'error' }));
  expect(screen.getByText(/HEVC/)).toBeOnTheScreen();
});

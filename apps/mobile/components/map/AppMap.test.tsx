import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PositionPicker } from '@/components/venues/PositionPicker';
import { RouteMap } from '@/components/walks/RouteMap';
import { LIGHT } from '@/theme/tokens';
import { AppMap } from './AppMap';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class NativeMap extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: NativeMap, Marker: View, Polyline: View };
});

beforeEach(() => void (Constants.expoConfig!.extra = { hasMapsKey: true }));

const HOME = { lat: 48.2, lon: 16.37 };
const CAFE = {
  ...HOME,
  id: 'v_1',
  label: 'Corner Cup',
  colour: LIGHT.category.cafe,
  glyph: 'coffee',
} as const;
const ELSEWHERE = { latitude: 48.3, longitude: 16.5, latitudeDelta: 0.02, longitudeDelta: 0.02 };

function layOut() {
  fireEvent(screen.getByTestId('map-ground'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  const map = screen.UNSAFE_getByType(MapView);
  fireEvent(map, 'mapReady');
  return map;
}

test('the map opens on its area, and a pin and the ground each report their press', () => {
  const onPick = jest.fn();
  const steering = { hasMoved: false, onMove: () => {} };
  render(
    <AppMap
      label="Map"
      area={{ centre: HOME, radiusM: 1000 }}
      steering={steering}
      places={[CAFE]}
      onPick={onPick}
    />,
  );
  const map = layOut();
  expect(map.props.initialRegion).toMatchObject({ latitude: 48.2, longitude: 16.37 });

  fireEvent.press(screen.getByLabelText('Corner Cup'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press' } });
  fireEvent.press(map, { nativeEvent: {} });
  expect(onPick.mock.calls).toEqual([['v_1'], [null]]);
});

test("only the member's own moves are reported, with a radius that reaches the corners", () => {
  const onMove = jest.fn();
  render(
    <AppMap
      label="Map"
      area={{ centre: HOME, radiusM: 1000 }}
      steering={{ hasMoved: false, onMove }}
    />,
  );
  const map = layOut();
  fireEvent(map, 'regionChangeComplete', ELSEWHERE, {});
  expect(onMove).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map-ground'), 'touchStart');
  fireEvent(map, 'regionChangeComplete', ELSEWHERE, {});
  expect(onMove.mock.lastCall[0]).toMatchObject({
    centre: { lat: 48.3, lon: 16.5 },
    radiusM: expect.closeTo(1335, -1),
  });
});

test.each([true, false])(
  'with a maps key %s, Android mounts a map only if it has one',
  (hasMapsKey) => {
    Constants.expoConfig!.extra = { hasMapsKey };
    render(
      <RouteMap
        route={[
          [
            [48.2, 16.37, 0],
            [48.201, 16.37, 90_000],
          ],
        ]}
      />,
    );
    const hasMap = hasMapsKey || Platform.OS === 'ios';
    expect(screen.queryByTestId('map-ground') !== null).toBe(hasMap);
    expect(screen.queryByText(/without a Google Maps key/) !== null).toBe(!hasMap);
  },
);

test.each([
  [/No map in this build/, <AppMap key="map" label="Map" area={{ centre: HOME, radiusM: 1000 }} />],
  [/give its exact address/, <PositionPicker key="picker" start={HOME} onPick={() => {}} />],
])('without a maps key, Android says %s in place of a map', (message, element) => {
  Constants.expoConfig!.extra = { hasMapsKey: false };
  render(element);
  const hasMap = Platform.OS === 'ios';
  expect(screen.queryByTestId('map-ground') !== null).toBe(hasMap);
  expect(screen.queryByText(message) !== null).toBe(!hasMap);
});

import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { RouteMap } from '@/components/walks/RouteMap';
import { renderPart } from '@/test/venue-page';
import { LIGHT } from '@/theme/tokens';
import { AppMap } from './AppMap';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@/hooks/map/use-amenities', () => ({
  useAmenities: (view: unknown) => (view ? [{ kind: 'water', lat: 48.2005, lon: 16.3705 }] : []),
}));

beforeEach(() => void (Constants.expoConfig!.extra = { hasMapsKey: true }));
afterEach(() => jest.restoreAllMocks());

const HOME = { lat: 48.2, lon: 16.37 };
const AREA = { centre: HOME, radiusM: 1000 };
const ELSEWHERE = { latitude: 48.3, longitude: 16.5, latitudeDelta: 0.02, longitudeDelta: 0.02 };
const ROUTE: [number, number, number][][] = [
  [
    [48.2, 16.37, 0],
    [48.201, 16.37, 90_000],
  ],
];

const pin = (label: string, stepsNorth = 0) =>
  ({
    id: label,
    label,
    lat: HOME.lat + stepsNorth / 300,
    lon: HOME.lon,
    colour: LIGHT.category.cafe,
    glyph: 'coffee',
  }) as const;
const markerLabels = () =>
  screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);

function layOut() {
  fireEvent(screen.UNSAFE_getByProps({ role: 'region' }), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  const map = screen.UNSAFE_getByType(MapView);
  fireEvent(map, 'mapReady');
  return map;
}

test("a pin's press is not undone by the ground press that Apple's map sends after it", () => {
  const onPick = jest.fn();
  const now = jest.spyOn(Date, 'now').mockReturnValue(10_000);
  renderPart(<AppMap label="Map" area={AREA} pins={[pin('Cup')]} onPick={onPick} />);
  const map = layOut();
  expect(map.props.initialRegion).toMatchObject({ latitude: 48.2, longitude: 16.37 });

  fireEvent.press(screen.getByLabelText('Cup'));
  now.mockReturnValue(10_350);
  fireEvent.press(map, { nativeEvent: { action: 'press' } });
  expect(onPick.mock.calls).toEqual([[['Cup']]]);
  now.mockReturnValue(12_000);
  fireEvent.press(map, { nativeEvent: { action: 'press' } });
  expect(onPick).toHaveBeenLastCalledWith([]);
});

test('every marker holds one sized view that Fabric may not flatten', () => {
  const pins = [{ ...pin('Cup'), name: 'Cup' }, pin('A', 1), pin('B', 1)];
  renderPart(<AppMap label="Map" area={AREA} pins={pins} spots={[pin('You', 2)]} />);
  layOut();
  expect(markerLabels()).toEqual(['Cup', '2 places here', 'You', undefined]);
  for (const marker of screen.UNSAFE_getAllByType(Marker)) {
    const [, box] = marker.findAll(({ type }: { type: unknown }) => type === 'View');
    expect(box.props.collapsable).toBe(false);
    expect(box).toHaveStyle({ alignItems: 'center' });
  }
});

test('a new marker is only ever added last, since Android overwrites one in mid-list', () => {
  function Changing() {
    const [pins, setPins] = useState([pin('A'), pin('B', 1)]);
    const change = () => setPins([pin('C', 2), pin('B', 1), pin('A')]);
    return <AppMap label="Map" area={AREA} pins={pins} spots={[pin('You', -1)]} onPick={change} />;
  }
  renderPart(<Changing />);
  layOut();
  fireEvent.press(screen.getByLabelText('A'));
  expect(markerLabels()).toEqual(['A', 'B', 'You', 'C']);
});

test("only the member's own moves count as moves", () => {
  const onView = jest.fn();
  renderPart(<AppMap label="Map" area={AREA} onView={onView} />);
  const map = layOut();
  fireEvent(map, 'regionChangeComplete', ELSEWHERE, {});
  expect(onView.mock.calls).toMatchObject([[{ centre: HOME }, false]]);

  fireEvent(screen.getByTestId('map-ground'), 'touchStart');
  fireEvent(map, 'regionChangeComplete', ELSEWHERE, {});
  expect(onView.mock.lastCall).toMatchObject([
    { centre: { lat: 48.3, lon: 16.5 }, zoom: expect.closeTo(13.74) },
    true,
  ]);
  fireEvent.press(screen.getByLabelText('Centre the map again'));
  expect(onView.mock.lastCall).toMatchObject([{ centre: HOME }, false]);
});

test('a map that only made room for a card still follows its area', () => {
  const onView = jest.fn();
  function Changing() {
    const [area, setArea] = useState(AREA);
    const chosen = { pins: [pin('A', -2)], chosenId: 'A', coveredBottom: 200 };
    const widen = () => setArea({ ...AREA, radiusM: 3000 });
    return <AppMap label="Map" area={area} {...chosen} onPick={widen} onView={onView} />;
  }
  renderPart(<Changing />);
  layOut();
  expect(onView.mock.lastCall[0].centre.lat).toBeLessThan(HOME.lat);
  fireEvent.press(screen.getByLabelText('A'));
  expect(onView.mock.lastCall).toMatchObject([{ centre: HOME }, false]);
});

test('a walk under way shows the amenities', () => {
  renderPart(<RouteMap route={ROUTE} live={{ here: HOME }} />);
  layOut();
  expect(markerLabels()).toContain('Drinking water');
});

test('the map follows the walker once the route no longer fits a few streets', () => {
  const here = { lat: 48.22, lon: 16.37 };
  renderPart(<RouteMap route={ROUTE} live={{ here }} />);
  expect(layOut().props.initialRegion).toMatchObject({
    latitude: here.lat,
    latitudeDelta: expect.closeTo(0.007, 3),
  });
});

test.each([
  [/No map in this build/, <AppMap key="map" label="Map" area={AREA} />],
  [/without a Google Maps key/, <RouteMap key="route" route={ROUTE} />],
])('without a maps key, Android says %s in place of a map', (message, element) => {
  Constants.expoConfig!.extra = { hasMapsKey: false };
  renderPart(element);
  const hasMap = Platform.OS === 'ios';
  expect(screen.UNSAFE_queryByProps({ role: 'region' }) !== null).toBe(hasMap);
  expect(screen.queryByText(message) !== null).toBe(!hasMap);
});

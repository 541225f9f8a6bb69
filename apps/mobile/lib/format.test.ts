import type * as Format from './format';

function on(regionCode: string, measurementSystem: string | null, uses24hourClock: boolean | null) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageCode: 'en', regionCode, measurementSystem }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return jest.requireActual<typeof Format>('./format');
}

const FIRST_OF_MAY = Date.UTC(2027, 4, 1) / 86_400_000;

test('a German phone gets metres, hectares and a 24-hour clock', () => {
  const { distanceText, areaText, clockText, dayText } = on('DE', 'metric', true);
  expect([133, 996, 1240, 14_300].map(distanceText)).toEqual(['130 m', '1 km', '1.2 km', '14 km']);
  expect([850, 24_000].map(areaText)).toEqual(['850 m²', '2.4 ha']);
  expect([30, 1110, 1440, 1560].map(clockText)).toEqual(['00:30', '18:30', '24:00', '02:00']);
  expect(dayText(FIRST_OF_MAY, true)).toMatch(/^Sat,? 1 May$/);
});

test('an American browser, which names neither its units nor its clock, gets miles and PM', () => {
  const { distanceText, areaText, clockText, dayText } = on('US', null, null);
  expect([133, 1240, 50_000].map(distanceText)).toEqual(['440 ft', '0.8 mi', '31 mi']);
  expect(areaText(24_000)).toBe('5.9 acres');
  expect(clockText(1110)).toMatch(/^6:30\sPM$/);
  expect(dayText(FIRST_OF_MAY, true)).toBe('Sat, May 1');
});

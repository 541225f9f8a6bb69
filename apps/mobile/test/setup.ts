import '@/lib/i18n/setup';

// Stand-ins for the native modules that most of the app reaches. A test mocks the rarer ones itself.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IE', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('crypto').randomBytes }));
jest.mock('@/lib/server-address', () => ({ SERVER_URL: 'http://server.test' }));
jest.mock('react-native-maps', () => jest.requireActual('./native-map'));

import fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

// MMKV swaps in its own in-memory store under jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
jest.mock('@/components/ui/toast', () => ({ ...jest.requireActual('@/components/ui/toast'), showToast: jest.fn() }));

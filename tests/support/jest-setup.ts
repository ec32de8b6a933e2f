import fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

// MMKV swaps in its own in-memory store under jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

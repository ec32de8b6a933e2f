import { pickDriver } from './pick-driver';

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

it('serves the demo in a development build without the HomeKit module', () => {
  expect(pickDriver().isDemo).toBe(true);
});

it('never falls back to the demo in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });
  expect(pickDriver()).toBeUndefined();
});

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Yoga is an ES module around WebAssembly, which only Node itself can load. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.Yoga = (await import('yoga-layout')).default;
  }
};

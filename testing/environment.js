// React Native's Jest environment, plus `setTimeZone`: a test's own `process.env` is only a copy.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_ZONE = 'America/Los_Angeles';

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = DEFAULT_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};

const TestEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds `setTimeZone`. A test's own `process.env` is a copy, whose TZ does not reach `Date`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = initialTimeZone;
    await super.teardown();
  }
};

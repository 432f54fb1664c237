const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Adds the global `setTimeZone`. Inside a test, `process.env` is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.defaultTimeZone;
    }
  }
};

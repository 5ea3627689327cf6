const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces these with stubs, and `setUpPhone` puts them back.
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  // Timers end with the app's process on a phone. Here, a cache's would keep Jest alive for minutes.
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};

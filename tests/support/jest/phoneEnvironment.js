const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Keeps Node's networking globals, which jest-expo replaces with stubs, for `setUpPhone`. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController };
  }
};

// CommonJS, because metro.config.js loads it without a transform.
const http = require('node:http');

const AUTH_PATH_PATTERN = /^\/(identitytoolkit|securetoken)\.googleapis\.com\//;
const FUNCTIONS_PREFIX = '/functions';

/** Returns the URL below which the Functions emulator serves each function. */
function getFunctionsEmulatorUrl() {
  const { FUNCTIONS_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  return `http://${FUNCTIONS_EMULATOR_HOST}/${GCLOUD_PROJECT}/us-central1`;
}

/** Returns the emulator URL that serves `requestPath`, or null when none does. */
function resolveEmulatorUrl(requestPath) {
  if (AUTH_PATH_PATTERN.test(requestPath)) {
    return `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}${requestPath}`;
  }
  if (requestPath.startsWith(`${FUNCTIONS_PREFIX}/`)) {
    return getFunctionsEmulatorUrl() + requestPath.slice(FUNCTIONS_PREFIX.length);
  }
  return null;
}

/** Streams `request` to `url` and passes the emulator's response to `onResponse`. */
function forwardRequest(request, response, url, onResponse = relayResponse) {
  const options = { method: request.method, headers: request.headers, agent: false };
  const emulatorRequest = http.request(url, options, (emulatorResponse) =>
    onResponse(emulatorResponse, response),
  );
  emulatorRequest.on('error', (error) => response.destroy(error));
  request.pipe(emulatorRequest);
}

function relayResponse(emulatorResponse, response) {
  const { connection, 'keep-alive': keepAlive, ...headers } = emulatorResponse.headers;
  response.writeHead(emulatorResponse.statusCode, headers);
  emulatorResponse.pipe(response);
}

/** Middleware that lets any client of a dev server reach the emulators, which listen on loopback. */
function proxyEmulators(request, response, next) {
  const url = resolveEmulatorUrl(request.url);
  return url ? forwardRequest(request, response, url) : next();
}

module.exports = {
  forwardRequest,
  getFunctionsEmulatorUrl,
  proxyEmulators,
  relayResponse,
  resolveEmulatorUrl,
};

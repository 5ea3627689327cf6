import { once } from 'node:events';
import http from 'node:http';
import { forwardRequest, relayResponse, resolveEmulatorUrl } from '../../dev/emulatorProxy';

/** Returns the function's name, or the last path segment of an Auth request, such as `token`. */
function getRequestName(requestPath) {
  const segments = requestPath.split('?')[0].split('/');
  return segments[1] === 'functions' ? segments[2] : segments.at(-1);
}

/** One device's connection to the emulators: a loopback proxy that records and injects faults. */
export async function createConnection() {
  const requests = [];
  const namesToDrop = [];
  let isOnline = true;
  let isHanging = () => false;

  function takeDrop(name) {
    const index = namesToDrop.indexOf(name);
    return index >= 0 && namesToDrop.splice(index, 1);
  }

  function dropResponse(emulatorResponse, response) {
    emulatorResponse.resume().on('end', () => response.destroy());
  }

  const server = http.createServer((request, response) => {
    // A client that reused a socket closed by an earlier fault would see one that no test injected.
    response.setHeader('Connection', 'close');
    const url = resolveEmulatorUrl(request.url);
    if (!isOnline || !url) {
      response.destroy();
      return;
    }
    const name = getRequestName(request.url);
    const chunks = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => requests.push({ name, body: Buffer.concat(chunks).toString() }));
    if (!isHanging(name)) {
      forwardRequest(request, response, url, takeDrop(name) ? dropResponse : relayResponse);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        server.closeAllConnections();
      }
    },
    /** Accepts requests without answering: all of them, none, or those of one function name. */
    setHanging(selector) {
      isHanging = (name) => selector === true || selector === name;
    },
    /** The next call of `name` is executed, but its response is lost. */
    dropNextResponse(name) {
      namesToDrop.push(name);
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

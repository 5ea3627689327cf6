import { once } from 'node:events';
import express from 'express';
import { handleDownloadRequest } from '../../../functions/src/files/downloads';
import { handlePublicPageRequest } from '../../../functions/src/publicPage/handleRequest';

/** Serves the HTTP handlers on loopback with the project and clock of `server`. */
export async function serveHttpHandlers(server) {
  const listener = express()
    .use('/downloadFile', (request, response) =>
      handleDownloadRequest(request, response, server.getContext()),
    )
    .use('/s', (request, response) =>
      handlePublicPageRequest(request, response, server.getContext()),
    )
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const http = {
    request: (path, options) =>
      fetch(`http://127.0.0.1:${listener.address().port}${path}`, options),
    async download(client, fileKey, options) {
      const { path } = await client.call('getFileUrl', { fileKey });
      return http.request(path, options);
    },
    close() {
      listener.closeAllConnections();
      listener.close();
    },
  };
  return http;
}

export async function readBody(response) {
  return Buffer.from(await response.arrayBuffer());
}

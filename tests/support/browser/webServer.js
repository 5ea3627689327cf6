import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { proxyEmulators } from '../../../dev/emulatorProxy';
import { runExpo } from '../../../scripts/processes';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

/**
 * Exports the dev entry for the browser, serves it with the emulator proxy and puts its address in
 * VALISE_WEB_URL. When that is already set, the server at that address is used instead.
 */
export async function startWebServer() {
  if (process.env.VALISE_WEB_URL) {
    return { stop() {} };
  }
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: 'dev',
    env: { NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = express()
    .use(proxyEmulators)
    .use(express.static(OUTPUT_DIRECTORY, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.VALISE_WEB_URL = `http://127.0.0.1:${server.address().port}`;
  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

import { buildAll } from '../../../scripts/build';
import { startTemporaryEmulators } from '../../../scripts/emulators';
import { startWebServer } from './webServer';

/** Starts the emulators and the web server for a script, unless VALISE_WEB_URL names one. */
export async function startServers() {
  if (process.env.VALISE_WEB_URL) {
    return [];
  }
  await buildAll();
  return [await startTemporaryEmulators(), await startWebServer()];
}

import { startWebServer } from '../browser/webServer';

export default async function setUpBrowser() {
  globalThis.webServer = await startWebServer();
}

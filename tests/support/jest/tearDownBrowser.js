export default function tearDownBrowser() {
  globalThis.webServer.stop();
}

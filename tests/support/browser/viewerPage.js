import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { VIEWER_HTML_PATH } from '../../../pdf-viewer/build';
import {
  APP_MESSAGES,
  PAGE_MESSAGES,
  encodeChunkMessage,
  encodeMessage,
} from '../../../src/domain/viewerProtocol';

const PAGE_URL = 'https://viewer.invalid/';
const MESSAGE_TIMEOUT_MS = 30_000;

export const STAGE_SIZE = { width: 390, height: 500 };
export const PIXEL_RATIO = 2;

const encodeBase64 = (bytes) => Buffer.from(bytes).toString('base64');

/** Runs the generated viewer page the way a phone's web view does, and serves `bytes` to it. */
export async function openViewerPage(browser, bytes, { messageTarget = 'document' } = {}) {
  const page = await browser.newPage({
    viewport: STAGE_SIZE,
    deviceScaleFactor: PIXEL_RATIO,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  const emitter = new EventEmitter();
  const messages = [];
  const requestUrls = [];
  const file = { readRange: (start, end) => bytes.subarray(start, end) };

  const postText = (text) =>
    page.evaluate(
      ([target, data]) => globalThis[target].dispatchEvent(new MessageEvent('message', { data })),
      [messageTarget, text],
    );

  /** Runs `action`, then resolves with the page's next message of `type`. */
  async function waitForMessage(type, action) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const [[message]] = await Promise.all([once(emitter, type, { signal }), action()]);
    return message;
  }

  const sendRequest = (type, payload, replyType) =>
    waitForMessage(replyType, () => postText(encodeMessage(type, payload)));

  await page.exposeFunction('postToApp', async (text) => {
    const message = JSON.parse(text);
    messages.push(message);
    emitter.emit(message.type, message);
    if (message.type === PAGE_MESSAGES.readRange) {
      await postText(await encodeChunkMessage(file, message, encodeBase64));
    }
  });
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.postToApp(text) };
  });
  const html = await readFile(VIEWER_HTML_PATH);
  await page.route('**', (route) => {
    const url = route.request().url();
    if (url === PAGE_URL) return route.fulfill({ contentType: 'text/html', body: html });
    requestUrls.push(url);
    return route.abort();
  });
  await waitForMessage(PAGE_MESSAGES.ready, () => page.goto(PAGE_URL));

  const sizeBytes = bytes.length;
  return {
    page,
    messages,
    requestUrls,
    pageCanvas: page.locator('.page-canvas'),
    detailCanvas: page.locator('.detail-canvas'),
    waitForMessage,
    sendRequest,
    openFile: ({ mimeType = 'application/pdf', replyType = PAGE_MESSAGES.rendered } = {}) =>
      sendRequest(APP_MESSAGES.open, { mimeType, sizeBytes }, replyType),
    inspectFile: (replyType = PAGE_MESSAGES.inspected) =>
      sendRequest(APP_MESSAGES.inspect, { sizeBytes }, replyType),
    showPage: (pageNumber, rotation = 0) =>
      sendRequest(APP_MESSAGES.showPage, { pageNumber, rotation }, PAGE_MESSAGES.rendered),
  };
}

/** Touches `page` with one finger per `[start, end]` pair of points, and moves them together. */
export async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start[0] + (end[0] - start[0]) * progress,
        y: start[1] + (end[1] - start[1]) * progress,
      })),
    });
  await dispatchTouch('touchStart', 0);
  for (const progress of [0.25, 0.5, 0.75, 1]) await dispatchTouch('touchMove', progress);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

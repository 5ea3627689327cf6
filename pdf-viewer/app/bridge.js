import pLimit from 'p-limit';
import { FILE_CHUNK_BYTES } from '../../src/domain/limits';
import { APP_MESSAGES, PAGE_MESSAGES, encodeMessage } from '../../src/domain/viewerProtocol';
import { decodeBase64 } from './base64';

const handlers = new Map();
const runExclusively = pLimit(1);

function dispatchMessage(event) {
  const message = JSON.parse(event.data);
  handlers.get(message.type)?.(message);
}

// Messages arrive on `window` on iOS and on `document` on Android.
window.addEventListener('message', dispatchMessage);
document.addEventListener('message', dispatchMessage);

export function setMessageHandler(type, handler) {
  handlers.set(type, handler);
}

export function sendMessage(type, payload) {
  window.ReactNativeWebView.postMessage(encodeMessage(type, payload));
}

export function sendFailure(error) {
  sendMessage(PAGE_MESSAGES.failed, { name: error.name });
}

/** Sends a message and resolves with the app's next message of `replyType`. */
export function sendRequest(type, payload, replyType) {
  return new Promise((resolve) => {
    setMessageHandler(replyType, resolve);
    sendMessage(type, payload);
  });
}

/** Reads a range of the app's file, with one chunk in transit at a time. */
export async function readRange(start, end) {
  const bytes = new Uint8Array(end - start);
  for (let offset = start; offset < end; offset += FILE_CHUNK_BYTES) {
    const range = { start: offset, end: Math.min(offset + FILE_CHUNK_BYTES, end) };
    const reply = await runExclusively(() =>
      sendRequest(PAGE_MESSAGES.readRange, range, APP_MESSAGES.chunk),
    );
    bytes.set(decodeBase64(reply.base64), offset - start);
  }
  return bytes;
}

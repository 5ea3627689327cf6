import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createNodeCrypto } from '../../../dev/fakes/nodeCrypto';
import { PAGE_MESSAGES, encodeMessage } from '../../domain/viewerProtocol';
import { INSPECTION_TIMEOUT_MS, createPdfRenderer } from './pdfRenderer';

const BYTES = new Uint8Array([1, 2, 3, 4]);
const INSPECTION = {
  pageCount: 2,
  isPasswordProtected: false,
  previewBase64: 'BQY=',
  thumbnailBase64: 'Bw==',
};

function renderHost() {
  const sentMessages = [];
  const WebView = jest.fn(function WebViewStub({ ref }) {
    useImperativeHandle(ref, () => ({
      postMessage: (text) => sentMessages.push(JSON.parse(text)),
    }));
    return null;
  });
  const { Host, inspectPdf } = createPdfRenderer({ WebView, crypto: createNodeCrypto() });
  const rendering = render(<Host />);
  const getWebViewProps = () => WebView.mock.lastCall[0];

  return {
    sentMessages,
    getWebViewProps,
    isWebViewMounted: () => rendering.toJSON() !== null,
    emitMessage: (type, payload) =>
      act(() => getWebViewProps().onMessage(encodeMessage(type, payload))),
    /** Resolves once the inspection has started, with a promise of its result or error. */
    async startInspection(bytes = BYTES) {
      let outcome;
      await act(async () => {
        outcome = inspectPdf(bytes).catch((error) => error);
      });
      return { outcome };
    },
  };
}

afterEach(() => jest.useRealTimers());

test('mounts a web view only during an inspection', async () => {
  const host = renderHost();
  const mountStates = [host.isWebViewMounted()];
  await host.startInspection();
  mountStates.push(host.isWebViewMounted());
  await host.emitMessage(PAGE_MESSAGES.inspected, INSPECTION);

  expect([...mountStates, host.isWebViewMounted()]).toEqual([false, true, false]);
});

test('sends the requested range and decodes the result', async () => {
  const host = renderHost();
  const { outcome } = await host.startInspection();
  await host.emitMessage(PAGE_MESSAGES.ready);
  await host.emitMessage(PAGE_MESSAGES.readRange, { start: 1, end: 3 });
  await host.emitMessage(PAGE_MESSAGES.inspected, INSPECTION);
  const { pageCount, previewBytes, thumbnailBytes } = await outcome;

  expect(host.sentMessages).toEqual([
    { type: 'inspect', sizeBytes: 4 },
    { type: 'chunk', base64: 'AgM=' },
  ]);
  expect([pageCount, [...previewBytes], [...thumbnailBytes]]).toEqual([2, [5, 6], [7]]);
});

test('starts a second inspection after the first has ended', async () => {
  const host = renderHost();
  await host.startInspection();
  await host.startInspection(new Uint8Array(9));
  await host.emitMessage(PAGE_MESSAGES.ready);
  await host.emitMessage(PAGE_MESSAGES.inspected, INSPECTION);
  await host.emitMessage(PAGE_MESSAGES.ready);
  await host.emitMessage(PAGE_MESSAGES.inspected, INSPECTION);

  expect(host.sentMessages.map((message) => message.sizeBytes)).toEqual([4, 9]);
});

test('rejects a PDF that the page cannot open as damaged', async () => {
  const host = renderHost();
  const { outcome } = await host.startInspection();
  await host.emitMessage(PAGE_MESSAGES.failed, { name: 'InvalidPDFException' });

  expect(await outcome).toMatchObject({ code: 'unsupported-file', details: { reason: 'damaged' } });
});

test('rejects when the web view process ends', async () => {
  const host = renderHost();
  const { outcome } = await host.startInspection();
  await act(async () => host.getWebViewProps().onError(new Error('Terminated')));

  expect(await outcome).toMatchObject({ code: 'pdf-inspection-failed' });
});

test('rejects and unmounts the web view at the timeout', async () => {
  jest.useFakeTimers();
  const host = renderHost();
  const { outcome } = await host.startInspection();
  await act(() => jest.advanceTimersByTimeAsync(INSPECTION_TIMEOUT_MS));

  expect(await outcome).toMatchObject({ code: 'pdf-inspection-failed' });
  expect(host.isWebViewMounted()).toBe(false);
});

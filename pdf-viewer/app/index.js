import { APP_MESSAGES, PAGE_MESSAGES } from '../../src/domain/viewerProtocol';
import { openImage } from '../rendering/imageSource';
import { openPdf } from '../rendering/pdfSource';
import { createStage } from '../rendering/stage';
import { readRange, sendFailure, sendMessage, sendRequest, setMessageHandler } from './bridge';
import { inspectPdf } from './inspectPdf';
import { loadResource } from './resources';

async function requestPassword(payload) {
  const reply = await sendRequest(PAGE_MESSAGES.passwordRequired, payload, APP_MESSAGES.password);
  return reply.password;
}

async function displayFile({ mimeType, sizeBytes }) {
  const file = { mimeType, sizeBytes, readRange };
  const source =
    mimeType === 'application/pdf'
      ? await openPdf(file, { loadResource, requestPassword, onError: sendFailure })
      : await openImage(file);
  const stage = createStage(document.querySelector('.stage'), source, {
    onRendered: (pageNumber) => sendMessage(PAGE_MESSAGES.rendered, { pageNumber }),
    onSwipe: (direction) => sendMessage(PAGE_MESSAGES.swiped, { direction }),
    onError: sendFailure,
  });
  setMessageHandler(APP_MESSAGES.showPage, stage.showPage);
  sendMessage(PAGE_MESSAGES.opened, { pageCount: source.pageCount });
  stage.showPage({ pageNumber: 1, rotation: 0 });
}

async function reportInspection({ sizeBytes }) {
  sendMessage(PAGE_MESSAGES.inspected, await inspectPdf({ sizeBytes, readRange }));
}

setMessageHandler(APP_MESSAGES.open, (message) => displayFile(message).catch(sendFailure));
setMessageHandler(APP_MESSAGES.inspect, (message) => reportInspection(message).catch(sendFailure));
sendMessage(PAGE_MESSAGES.ready);

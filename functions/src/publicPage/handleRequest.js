import { create as createContentDisposition } from 'content-disposition';
import { createFileName } from '../../../src/domain/fileName';
import { sendFile } from '../files/sendFile';
import { resolveShareLink } from '../sharing/shareLinks';
import { sendAsset } from './assets';
import { PRIVACY_HEADERS } from './headers';
import { DOCUMENT_PAGE, UNAVAILABLE_PAGE } from './pages';

// Assets match at any depth, since the unavailable page is also sent for `/<token>/file`.
const ASSET_PATH_PATTERN = /\/assets\/([^/]+)$/;

function sendUnavailablePage(response) {
  response.status(410).send(UNAVAILABLE_PAGE);
}

function sendPage({ response }) {
  response.send(DOCUMENT_PAGE);
}

function sendDetails({ response, link }) {
  const { title, type, expiresAt } = link;
  const { mimeType, sizeBytes, sha256 } = link.file;
  response.json({ title, type, expiresAt, mimeType, sizeBytes, sha256 });
}

async function sendPreview({ request, response, context, link }) {
  if (link.preview) await sendFile(request, response, context, { file: link.preview });
  else response.sendStatus(204);
}

async function sendContent({ request, response, context, link: { file } }) {
  // An open page must not combine ranges of a replaced file with those of the previous one.
  const expectedSha256 = request.query.sha256 ?? file.sha256;
  if (expectedSha256 === file.sha256) await sendFile(request, response, context, { file });
  else sendUnavailablePage(response);
}

async function sendDownload({ request, response, context, link: { title, file } }) {
  const fileName = createFileName(title, file.mimeType).toWellFormed();
  await sendFile(request, response, context, {
    file,
    headers: { 'Content-Disposition': createContentDisposition(fileName) },
  });
}

const RESOURCE_SENDERS = new Map([
  ['', sendPage],
  ['details', sendDetails],
  ['preview', sendPreview],
  ['file', sendContent],
  ['download', sendDownload],
]);

/** Serves `/<token>`, its resources `/<token>/<name>` and the page's assets. */
export async function handlePublicPageRequest(request, response, context) {
  response.set(PRIVACY_HEADERS);
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const assetName = request.path.match(ASSET_PATH_PATTERN)?.[1];
  if (assetName) {
    await sendAsset(response, assetName);
    return;
  }
  const [, token, ...resourceSegments] = request.path.split('/');
  const sendResource = RESOURCE_SENDERS.get(resourceSegments.join('/'));
  const link = sendResource && (await resolveShareLink(token, context));
  if (link) await sendResource({ request, response, context, link });
  else sendUnavailablePage(response);
}

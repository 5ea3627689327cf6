import { parseFileKey } from '../../../src/domain/documentFile';
import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS, toTimestamp } from '../../../src/domain/time';
import { getFileRef, getFileTicketRef } from '../common/references';
import { FORMAT_VERSION, readOne } from '../common/storedFormat';
import { createToken, isToken } from '../common/tokens';
import { requireAccess } from '../sharing/access';
import { sendFile } from './sendFile';
import { isUploadComplete, listFileKeys, listReferencedKeys, toFileSummary } from './storedFiles';

export const FILE_URL_LIFETIME_MS = 15 * MINUTE_MS;

/** Returns the file if it is the current one, the owner's previous one or the caller's upload. */
async function requireReadableFile(context, fileKey) {
  const { firestore, userId } = context;
  const { role, entry } = await requireAccess(firestore, context, parseFileKey(fileKey), 'view');
  const file = await readOne(firestore, getFileRef(firestore, fileKey));
  const readableKeys = (role === 'owner' ? listReferencedKeys : listFileKeys)(entry.record);
  const isOwnUpload = file?.uploaderId === userId && isUploadComplete(file);
  if (!readableKeys.includes(fileKey) && !isOwnUpload) {
    throw new AppError('not-found', `File ${fileKey} is not a file of its document`);
  }
  return toFileSummary(file);
}

/** Returns the path of a short-lived URL, relative to the functions' base URL. */
export async function getFileUrl({ fileKey }, context) {
  const { firestore, userId, nowMs } = context;
  await requireReadableFile(context, fileKey);
  const token = createToken();
  await getFileTicketRef(firestore, token).create({
    formatVersion: FORMAT_VERSION,
    userId,
    ownerId: parseFileKey(fileKey).ownerId,
    fileKey,
    expiresAt: toTimestamp(nowMs + FILE_URL_LIFETIME_MS),
  });
  return { path: `/downloadFile/${token}` };
}

async function resolveTicket(token, context) {
  const { firestore, nowMs } = context;
  const ticket = isToken(token) && (await readOne(firestore, getFileTicketRef(firestore, token)));
  if (!ticket || ticket.expiresAt <= toTimestamp(nowMs)) {
    throw new AppError('url-expired', 'The file URL is unknown or has expired');
  }
  return requireReadableFile({ ...context, userId: ticket.userId }, ticket.fileKey);
}

const STATUS_BY_ERROR_CODE = { 'url-expired': 410, 'not-found': 404, 'newer-format': 503 };

/** Serves a URL from `getFileUrl`, with the access that its user has at the time of the request. */
export async function handleDownloadRequest(request, response, context) {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.status(405).set('Allow', 'GET, HEAD').end();
    return;
  }
  try {
    const file = await resolveTicket(request.path.split('/').at(-1), context);
    const headers = { 'Access-Control-Expose-Headers': 'Content-Range, X-Content-Sha256' };
    await sendFile(request, response, context, { file, headers });
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 403;
    response.status(status).set('Cache-Control', 'no-store').json({ code: error.code });
  }
}

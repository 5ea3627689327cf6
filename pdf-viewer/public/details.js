import documentTexts from '../../src/i18n/locales/en/documents';
import { getElement } from './elements';
import { getLinkUrl } from './link';

const BYTES_PER_KILOBYTE = 1024;

function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toLocaleString([], { maximumFractionDigits: 1 })} MB`;
}

/** Fills in the heading and the download. The owner's text is only ever assigned as text. */
export function showDetails({ title, type, mimeType, sizeBytes, expiresAt }) {
  const formatName = mimeType.split('/')[1].toUpperCase();
  const expiry = new Date(expiresAt).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  getElement('type').textContent = documentTexts.types[type];
  getElement('title').textContent = title;
  getElement('expiry').textContent = `Link open until ${expiry}`;
  getElement('file-summary').textContent = `${formatName}, ${formatFileSize(sizeBytes)}`;
  getElement('download').href = getLinkUrl('download');
}

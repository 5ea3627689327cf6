import { i18n } from '../../i18n';

/** Returns a summary such as "PDF · 2 pages · 1.8 MB". */
export function describeFile({ mimeType, pageCount, sizeBytes }, format) {
  return [
    i18n.t(`files.types.${mimeType}`),
    pageCount && i18n.t('files.pageCount', { count: pageCount }),
    format.formatFileSize(sizeBytes),
  ]
    .filter(Boolean)
    .join(' · ');
}

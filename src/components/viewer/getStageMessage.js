import { i18n } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { getMissingFileText } from '../files/getMissingFileText';

function createMessage(name, icon, tone, overrides) {
  const { title, message } = i18n.t(`viewer.${name}`, { returnObjects: true });
  return { icon, tone, title, message, ...overrides };
}

/** Returns the props of the `StageMessage` that explains why no page is displayed, or null. */
export function getStageMessage(page, fileState) {
  if (page.status === 'damaged') {
    return createMessage('damaged', 'alert-circle-outline', 'danger');
  }
  if (page.status === 'stopped') {
    return createMessage('stopped', 'warning-outline', 'warning', { onRetry: page.retry });
  }
  if (page.status === 'unreadable' && fileState.status === 'missing') {
    return createMessage('missing', 'cloud-offline-outline', 'warning', {
      message: getMissingFileText(fileState.reason),
      onRetry: page.retry,
    });
  }
  if (page.status === 'unreadable') {
    return createMessage('unreadable', 'alert-circle-outline', 'danger', {
      message: getErrorText(page.error),
      onRetry: page.retry,
    });
  }
  if (fileState.status === 'downloading' && !page.hasRendered) {
    return createMessage('downloading', 'cloud-download-outline', 'info', {
      progress: fileState.progress,
    });
  }
  return null;
}

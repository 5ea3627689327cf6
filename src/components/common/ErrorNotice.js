import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../i18n/getErrorText';
import Notice from './Notice';

/** Explains `error` and offers Retry when `onRetry` is given. Renders nothing without an error. */
export default function ErrorNotice({ error, title, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon={error.code === 'offline' ? 'cloud-offline-outline' : undefined}
      title={title}
      message={getErrorText(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry && (() => onRetry())}
      style={style}
    />
  );
}

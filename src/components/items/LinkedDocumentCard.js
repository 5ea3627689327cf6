import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLinkedDocumentWarning } from '../../domain/linkedDocument';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import DocumentTile from '../documents/DocumentTile';
import { DOCUMENT_WARNING_TONES } from './itemStyles';

/** `document` with its validity warning for `occurrence`. Other props go to its ListRow. */
export default function LinkedDocumentCard({ document, item, occurrence, ...rowProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const warning = getLinkedDocumentWarning(document, item, occurrence);
  const subtitle = document.expiryDate
    ? t('tasks.document.linkedWithExpiry', { date: format.formatDate(document.expiryDate) })
    : t('tasks.document.linked');

  return (
    <Card>
      <ListRow
        isLarge
        title={document.title}
        subtitle={subtitle}
        leading={<DocumentTile document={document} />}
        {...rowProps}
      />
      {warning && (
        <View style={styles.warning}>
          <Notice
            icon="warning-outline"
            tone={DOCUMENT_WARNING_TONES[warning]}
            title={t(`tasks.document.warnings.${warning}.title`)}
            message={t(`tasks.document.warnings.${warning}.message`)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.sm + 2, paddingBottom: spacing.sm + 2 },
});

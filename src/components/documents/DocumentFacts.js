import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSharedDocument } from '../../domain/documentList';
import { resolveFolderId } from '../../domain/folders';
import { useFolderNames } from '../../hooks/documents/useFolderNames';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ColumnPair from '../common/ColumnPair';
import Divider from '../common/Divider';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import FactCell from './FactCell';

// The header may truncate a longer title.
const MAX_HEADER_TITLE_LENGTH = 28;

/** The number, type, dates and notes. A recipient is not shown a folder. */
export default function DocumentFacts({ document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const folderNames = useFolderNames();
  const copyText = useCopyText();
  const { docNumber, notes } = document;
  const typeLabel = t(`documents.types.${document.type}`);
  const folderName = folderNames.get(resolveFolderId(document.folderId, folderNames));

  const numberCell = (
    <FactCell label={t('documents.fields.number')} value={docNumber}>
      {Boolean(docNumber) && (
        <IconButton
          variant="plain"
          color="accent"
          icon="copy-outline"
          label={t('documents.detail.copyNumber')}
          onPress={() => copyText(docNumber, t('documents.detail.numberCopied'))}
        />
      )}
    </FactCell>
  );
  const typeCell = isSharedDocument(document) ? (
    <FactCell label={t('documents.fields.type')} value={typeLabel} />
  ) : (
    <FactCell label={t('documents.fields.typeAndFolder')} value={`${typeLabel} · ${folderName}`} />
  );
  const renderDateCell = (field) => (
    <FactCell
      label={t(`documents.fields.${field}`)}
      value={document[field] && format.formatDate(document[field])}
    />
  );

  return (
    <Card>
      {document.title.length > MAX_HEADER_TITLE_LENGTH && (
        <>
          <FactCell label={t('documents.fields.title')} value={document.title} />
          <Divider />
        </>
      )}
      <ColumnPair left={numberCell} right={typeCell} />
      <Divider />
      <ColumnPair left={renderDateCell('issueDate')} right={renderDateCell('expiryDate')} />
      {Boolean(notes) && (
        <>
          <Divider />
          <View style={styles.notes}>
            <Text variant="caption" color="textSecondary">
              {t('documents.fields.notes')}
            </Text>
            <Text selectable>{notes}</Text>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

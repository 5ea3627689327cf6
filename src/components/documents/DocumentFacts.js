import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSharedDocument } from '../../domain/documentList';
import { resolveFolderId } from '../../domain/folders';
import { useFolderNames } from '../../hooks/documents/useFolderNames';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Card from '../common/Card';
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
  const { docNumber, issueDate, expiryDate, notes } = document;
  const typeLabel = t(`documents.types.${document.type}`);
  const folderName = folderNames.get(resolveFolderId(document.folderId, folderNames));

  return (
    <Card>
      {document.title.length > MAX_HEADER_TITLE_LENGTH && (
        <>
          <View style={styles.row}>
            <FactCell label={t('documents.fields.title')} value={document.title} />
          </View>
          <Divider />
        </>
      )}
      <View style={styles.row}>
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
        <Divider isVertical />
        {isSharedDocument(document) ? (
          <FactCell label={t('documents.fields.type')} value={typeLabel} />
        ) : (
          <FactCell
            label={t('documents.fields.typeAndFolder')}
            value={`${typeLabel} · ${folderName}`}
          />
        )}
      </View>
      <Divider />
      <View style={styles.row}>
        <FactCell
          label={t('documents.fields.issueDate')}
          value={issueDate && format.formatDate(issueDate)}
        />
        <Divider isVertical />
        <FactCell
          label={t('documents.fields.expiryDate')}
          value={expiryDate && format.formatDate(expiryDate)}
        />
      </View>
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
  row: { flexDirection: 'row' },
  notes: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

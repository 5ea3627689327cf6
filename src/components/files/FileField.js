import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getDisplayedFile } from '../../domain/documentFile';
import { isPdfPart } from '../../domain/fileParts';
import { useCameraPermission } from '../../hooks/files/useCameraPermission';
import { useFileParts } from '../../hooks/files/useFileParts';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import Field from '../common/Field';
import Notice from '../common/Notice';
import Text from '../common/Text';
import FilePartList from './FilePartList';
import FileRow from './FileRow';
import FileSourceButton from './FileSourceButton';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  pdf: 'document-outline',
};

function listHelpKeys(parts, hasCurrentFile) {
  if (parts.length === 0) {
    return hasCurrentFile ? ['replaceHelp'] : [];
  }
  const photoKey = parts.length > 1 ? 'combineHelp' : 'addPageHelp';
  return [!isPdfPart(parts[0]) && photoKey, hasCurrentFile && 'replacingHelp'].filter(Boolean);
}

/**
 * Chooses the file of a document. `value` is the staged parts, which replace the file of
 * `currentDocument`. `onBeforePick` runs before Android gets the chance to destroy the screen.
 */
export default function FileField({ currentDocument, error, ...partsProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { systemSettings } = useServices();
  const { showErrorToast } = useToast();
  const { isCameraDenied, refreshPermission } = useCameraPermission();
  const { isImporting, importError, pickParts, movePart, removePart } = useFileParts(partsProps);
  const parts = partsProps.value;
  const currentFile = currentDocument ? getDisplayedFile(currentDocument) : null;
  const helpText = listHelpKeys(parts, currentFile !== null)
    .map((key) => t(`files.field.${key}`, { count: parts.length }))
    .join(' ');
  const isRefusal = importError?.code === 'unsupported-file';
  const isExplainedByHint = isCameraDenied && importError?.code === 'camera-denied';

  return (
    <Field
      label={t('files.field.label')}
      hint={t('files.field.hint')}
      error={error}
      helpText={helpText}
    >
      {parts.length > 0 && <FilePartList parts={parts} onMove={movePart} onRemove={removePart} />}
      {parts.length === 0 && currentFile && (
        <Card>
          <FileRow file={currentFile} title={t('files.field.currentFile')} />
        </Card>
      )}
      <View style={styles.sources}>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <FileSourceButton
            key={source}
            icon={icon}
            label={t(`files.field.sources.${source}`)}
            disabled={isImporting || (source === 'camera' && isCameraDenied)}
            onPress={() => pickParts(source).then(refreshPermission)}
          />
        ))}
      </View>
      {isImporting && (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator aria-hidden size="small" color={colors.accent} />
          <Text variant="bodySmall" color="textSecondary">
            {t('files.field.importing')}
          </Text>
        </View>
      )}
      {!isExplainedByHint && (
        <ErrorNotice
          error={importError}
          title={isRefusal ? t('errors.unsupported-file') : undefined}
        />
      )}
      {isCameraDenied && (
        <Notice
          icon="camera-outline"
          message={t('files.field.cameraDenied')}
          actionLabel={t('common.openSettings')}
          onAction={() => systemSettings.openAppSettings().catch(showErrorToast)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
});

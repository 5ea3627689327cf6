import { useTranslation } from 'react-i18next';
import { getDisplayedFile } from '../../domain/documentFile';
import { DOCUMENT_RECORD_TYPES, useDocument } from '../../hooks/useRecords';
import { useTheme } from '../../hooks/useTheme';
import { usePinnedNavigation } from '../../hooks/viewer/usePinnedNavigation';
import { useScreenBoost } from '../../hooks/viewer/useScreenBoost';
import MissingRecordState from '../common/MissingRecordState';
import Screen from '../common/Screen';
import FileView from './FileView';
import OpeningIndicator from './OpeningIndicator';
import ViewerFooter from './ViewerFooter';
import ViewerHeader from './ViewerHeader';

export default function DocumentViewer({ id }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const document = useDocument(id);
  const pinnedNavigation = usePinnedNavigation(id);
  useScreenBoost(document !== null);

  return (
    <Screen style={{ backgroundColor: colors.viewerBackground }}>
      <ViewerHeader document={document} />
      {document && (
        <>
          <FileView
            key={`${id}/${getDisplayedFile(document)?.fileKey}`}
            document={document}
            onSwipe={pinnedNavigation.showNeighbour}
          />
          <ViewerFooter document={document} pinnedNavigation={pinnedNavigation} />
        </>
      )}
      {!document && (
        <MissingRecordState
          types={DOCUMENT_RECORD_TYPES}
          id={id}
          loadingIndicator={<OpeningIndicator />}
          title={t('viewer.notFound.title')}
          message={t('viewer.notFound.message')}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { isSystemFolderId } from '../../domain/folders';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import DocumentsIllustration from './DocumentsIllustration';

const FOLDER_STYLES = {
  travel: { icon: 'airplane-outline', tone: 'info' },
  identity: { icon: 'person-outline', tone: 'accent' },
};
const DEFAULT_FOLDER_STYLE = { icon: 'folder-outline', tone: 'success' };

/** The list of an account without documents: the empty state and its folders. */
export default function EmptyDocuments({ folderNames, onAdd, onOpenFolder }) {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState
        isCard
        illustration={<DocumentsIllustration />}
        title={t('documents.empty.title')}
        message={t('documents.empty.message')}
        actionLabel={t('documents.add')}
        actionIcon="add"
        onAction={onAdd}
      />
      <SectionHeader title={t('documents.folders.heading')} />
      <Card>
        {[...folderNames].map(([folderId, name], index) => (
          <ListRow
            key={folderId}
            isLarge
            hasChevron
            hasDivider={index > 0}
            title={name}
            subtitle={
              isSystemFolderId(folderId) ? t(`documents.folders.descriptions.${folderId}`) : null
            }
            trailing={<Text color="textSecondary">0</Text>}
            onPress={() => onOpenFolder(folderId)}
            {...(FOLDER_STYLES[folderId] ?? DEFAULT_FOLDER_STYLE)}
          />
        ))}
      </Card>
    </>
  );
}

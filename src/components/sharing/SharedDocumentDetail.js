import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import BadgeRow from '../common/BadgeRow';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import DocumentDetailScreen from '../documents/DocumentDetailScreen';
import Comments from './Comments';
import { PERMISSION_STYLES } from './permissions';
import ReplaceFileSheet from './ReplaceFileSheet';

/** A recipient's detail screen: reading, comments and, for an editor, Replace file. */
export default function SharedDocumentDetail({ document }) {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const { ownerName, ownerEmail, permission } = document;
  const isNarrow = useIsNarrow();
  const badge = { label: t(`sharing.permissions.${permission}`), ...PERMISSION_STYLES[permission] };
  const canEdit = permission === 'edit';

  return (
    <DocumentDetailScreen
      document={document}
      footer={
        canEdit && (
          <Button
            icon="swap-horizontal-outline"
            label={t('sharing.replace.action')}
            onPress={() => setIsReplacing(true)}
          />
        )
      }
    >
      <Card>
        <ListRow
          leading={<Avatar name={ownerName} />}
          title={t('sharing.status.sharedBy', { name: ownerName })}
          subtitle={
            <>
              <Text variant="bodySmall" color="textSecondary">
                {ownerEmail}
              </Text>
              {isNarrow && <BadgeRow badges={[badge]} />}
            </>
          }
          trailing={!isNarrow && <Badge {...badge} />}
        />
      </Card>
      <Comments document={document} />
      {canEdit && (
        <ReplaceFileSheet
          document={document}
          isOpen={isReplacing}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </DocumentDetailScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useComments } from '../../hooks/sharing/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import Comment from './Comment';
import CommentForm from './CommentForm';

export default function Comments({ document }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useComments(document);

  function getStatusKey() {
    if (data) {
      return data.comments.length === 0 ? 'sharing.comments.empty' : null;
    }
    if (!isOnline) {
      return 'sharing.comments.offline';
    }
    return error ? null : 'sharing.comments.loading';
  }
  const statusKey = getStatusKey();

  return (
    <>
      <SectionHeader
        title={
          data?.commentCount
            ? t('sharing.comments.headingWithCount', { count: data.commentCount })
            : t('sharing.comments.heading')
        }
      />
      <Card>
        <View style={styles.content}>
          {hasNextPage && isOnline && (
            <Button
              isSmall
              variant="text"
              label={t('sharing.comments.showEarlier')}
              isLoading={isFetchingNextPage}
              onPress={() => fetchNextPage()}
            />
          )}
          {data?.comments.map((comment) => (
            <Comment key={comment.id} comment={comment} />
          ))}
          {statusKey && (
            <Text variant="bodySmall" color="textSecondary">
              {t(statusKey)}
            </Text>
          )}
          {isOnline && (
            <ErrorNotice
              title={t('sharing.comments.loadFailedTitle')}
              error={error}
              onRetry={refetch}
            />
          )}
          <CommentForm document={document} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.rowPadding },
});

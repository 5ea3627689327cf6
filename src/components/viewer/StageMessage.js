import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';

/** Says why no page is displayed. `isCompact` leaves the space to the preview above it. */
export default function StageMessage({ isCompact, progress, onRetry, ...content }) {
  const { t } = useTranslation();
  const action = onRetry && { actionLabel: t('common.retry'), onAction: onRetry };
  const progressBar = progress !== undefined && (
    <View style={styles.progress}>
      <ProgressBar progress={progress} label={content.title} tone={content.tone} />
    </View>
  );

  if (isCompact) {
    return (
      <Notice {...content} {...action} style={styles.notice}>
        {progressBar}
      </Notice>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...content} {...action}>
        {progressBar}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenGutter, marginVertical: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
});

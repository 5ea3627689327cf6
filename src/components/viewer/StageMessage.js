import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';

// In a shorter window the illustration would push Retry out of view.
const MIN_ILLUSTRATED_HEIGHT = 700;

/** Says why no page is displayed. */
export default function StageMessage({ isBelowPreview, progress, onRetry, ...content }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const action = onRetry && { actionLabel: t('common.retry'), onAction: onRetry };
  const progressBar = progress !== undefined && (
    <View style={styles.progress}>
      <ProgressBar progress={progress} label={content.title} tone={content.tone} />
    </View>
  );
  const notice = (
    <Notice {...content} {...action} style={styles.notice}>
      {progressBar}
    </Notice>
  );

  if (isBelowPreview) return notice;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {height / fontScale < MIN_ILLUSTRATED_HEIGHT ? (
        notice
      ) : (
        <EmptyState {...content} {...action}>
          {progressBar}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenGutter, marginVertical: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
});

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import GradientCard from './GradientCard';
import Text from './Text';

/** The gradient card that summarises a screen in three lines of text. */
export default function SummaryCard({ overline, title, message }) {
  return (
    <GradientCard style={styles.card}>
      <Text variant="overline" color="heroLabel">
        {overline}
      </Text>
      <Text variant="title" color="onGradient">
        {title}
      </Text>
      <Text variant="bodySmall" color="onGradientMuted">
        {message}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.lg },
});

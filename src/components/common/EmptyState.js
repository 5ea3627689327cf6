import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, TONE_TOKENS } from '../../theme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Rings from './Rings';
import Text from './Text';

const DISC_SIZE = 96;

export default function EmptyState({
  icon,
  illustration,
  tone = 'accent',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCard = false,
  style,
  children,
}) {
  const { tones } = useTheme();
  const Container = isCard ? Card : View;
  return (
    <Container style={[styles.container, style]}>
      <Rings diameters={illustration ? [146, 182] : [130, 166]} color="illustrationRing">
        <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
          {illustration ?? <Icon name={icon} size={42} color={TONE_TOKENS[tone].color} />}
        </View>
      </Rings>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={isCard ? styles.wideAction : styles.action}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
  },
  texts: { alignSelf: 'stretch', gap: spacing.chipGap },
  action: { paddingHorizontal: spacing.xxl },
  wideAction: { alignSelf: 'stretch' },
});

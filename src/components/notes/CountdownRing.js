import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { UNLOCK_WAIT_MS } from '../../domain/noteLock';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';

const SIZE = 132;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export default function CountdownRing({ remainingMs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const secondCount = Math.ceil(remainingMs / 1000);
  const clockText = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('notes.unlock.waitLabel', { count: secondCount })}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.accentTint} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / UNLOCK_WAIT_MS)}
          />
        </Svg>
      </View>
      <Icon name="lock-closed" color="accent" />
      <Text variant="numberLarge" maxFontSizeMultiplier={1.2} style={styles.clock}>
        {clockText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    marginTop: spacing.md,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  clock: { fontVariant: ['tabular-nums'] },
});

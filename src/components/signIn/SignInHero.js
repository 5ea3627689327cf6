import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, getTheme, spacing } from '../../theme';
import GradientCard from '../common/GradientCard';
import Rings from '../common/Rings';
import BoardingPassDrawing from './BoardingPassDrawing';
import PassportDrawing from './PassportDrawing';

const RING_DIAMETERS = [300, 390, 480];
const BOTTOM_RADIUS = 40;
// The drawing shows paper, which is light in both themes.
const { colors: paperColors } = getTheme({ isDark: false });

/** The illustration, which scales to the height that the rest of the screen leaves. */
export default function SignInHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <GradientCard aria-hidden radius={null} rings={null} style={styles.hero}>
      <Rings diameters={RING_DIAMETERS} style={[styles.rings, { marginTop: top }]} />
      <View style={[styles.drawing, { top: top + spacing.sm }]}>
        <Svg width="100%" height="100%" viewBox="0 70 390 370">
          <BoardingPassDrawing transform="translate(116 78) rotate(8)" />
          <PassportDrawing transform="translate(22 210) rotate(-5)" />
          <G transform="translate(226 376)">
            <Rect width={136} height={40} rx={20} fill={paperColors.surface} />
            <Circle cx={21} cy={20} r={8.5} fill={paperColors.success} />
            <Path
              d="m17 20 3 3 5-6"
              fill="none"
              stroke={paperColors.surface}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Text
              x={37}
              y={24.5}
              fontFamily={fontFamilies.semiBold}
              fontSize={13}
              fill={paperColors.textPrimary}
            >
              {t('signIn.illustration.readyOffline')}
            </Text>
          </G>
        </Svg>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 9,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: BOTTOM_RADIUS,
    borderBottomRightRadius: BOTTOM_RADIUS,
  },
  rings: { position: 'absolute' },
  drawing: { position: 'absolute', left: 0, right: 0, bottom: spacing.md },
});

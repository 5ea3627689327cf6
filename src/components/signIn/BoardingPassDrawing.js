import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies } from '../../theme';

const INK = '#1C3F78';
const AIRPLANE_PATH =
  'M22 10c0-1.1-1.9-1.7-3.4-1.7h-4.2L8.8 0H6.4l2.7 8.3H4.2L2.2 5.6H0L1.3 10 0 14.4h2.2l2-2.7h4.9L6.4 20h2.4l5.6-8.3h4.2c1.5 0 3.4-.6 3.4-1.7z';

/** A specimen boarding pass, 246 by 140 units. */
export default function BoardingPassDrawing({ transform }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.illustration' });
  return (
    <G transform={transform}>
      <Rect width={246} height={140} rx={20} fill="#E7EFFA" />
      <G fill={INK} fontFamily={fontFamilies.bold}>
        <Text x={18} y={28} fontSize={12} letterSpacing={0.6}>
          {t('airline')}
        </Text>
        <Text x={228} y={28} fontSize={12} letterSpacing={0.6} textAnchor="end">
          {t('specimen')}
        </Text>
        <Text x={18} y={65} fontSize={29}>
          {t('origin')}
        </Text>
        <Text x={228} y={65} fontSize={29} textAnchor="end">
          {t('destination')}
        </Text>
        <Path d={AIRPLANE_PATH} transform="translate(118 45)" />
      </G>
    </G>
  );
}

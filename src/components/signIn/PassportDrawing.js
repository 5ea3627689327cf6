import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { Circle, ClipPath, Defs, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies } from '../../theme';

const WIDTH = 328;
const HEIGHT = 180;
const FIELD_NAMES = ['name', 'number', 'expiry'];
const MACHINE_READABLE_LINES = [
  'P<XMPSAMPLE<<ALEX'.padEnd(36, '<'),
  'XS2047719<XMP<<SPECIMEN'.padEnd(36, '<'),
];
const WAVE_PATH = range(30, 150, 11)
  .map((y) => `M-20 ${y}q30-14 60 0${'t60 0'.repeat(5)}`)
  .join('');

/** A specimen passport page, 328 by 180 units. */
export default function PassportDrawing({ transform }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.illustration' });
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id="passportOutline">
          <Rect width={WIDTH} height={HEIGHT} rx={20} />
        </ClipPath>
      </Defs>
      <Rect
        x={-2}
        y={-2}
        width={WIDTH + 4}
        height={HEIGHT + 10}
        rx={23}
        fill="#000000"
        opacity={0.12}
      />
      <G clipPath="url(#passportOutline)" fontFamily={fontFamilies.bold}>
        <Rect width={WIDTH} height={HEIGHT} fill="#F9ECF1" />
        <Path d={WAVE_PATH} fill="none" stroke="#EDD8E2" />
        <Rect width={WIDTH} height={33} fill="#5E2F4A" />
        <G fill="none" stroke="#FFD5BD" strokeWidth={1.1}>
          <Circle cx={23} cy={17} r={8} />
          <Ellipse cx={23} cy={17} rx={3.6} ry={8} />
          <Path d="M15 17h16" />
        </G>
        <Text x={38} y={21} fontSize={11.5} letterSpacing={0.6} fill="#FFFFFF">
          {t('country')}
        </Text>
        <Text
          x={WIDTH - 15}
          y={21}
          fontSize={11.5}
          letterSpacing={0.6}
          textAnchor="end"
          fill="#FFD5BD"
        >
          {t('passport')}
        </Text>
        <Rect x={15} y={43} width={73} height={91} rx={8} fill="#E1C6D5" />
        <Circle cx={51.5} cy={74} r={16} fill="#A87793" />
        <Path d="M23 134c0-24 11-37 28.5-37S80 110 80 134z" fill="#A87793" />
        {FIELD_NAMES.map((fieldName, index) => (
          <G key={fieldName} transform={`translate(101 ${56 + index * 31})`}>
            <Text fontFamily={fontFamilies.regular} fontSize={11.5} fill="#5F6063">
              {t(`${fieldName}Label`)}
            </Text>
            <Text y={15} fontSize={12.5} fill="#2A1A24">
              {t(fieldName)}
            </Text>
          </G>
        ))}
        <G transform="translate(206 84) rotate(-11)">
          <Rect width={104} height={32} rx={7} fill="none" stroke="#B3302F" strokeWidth={2} />
          <Text x={52} y={21} fontSize={14.5} letterSpacing={1} textAnchor="middle" fill="#B3302F">
            {t('specimen')}
          </Text>
        </G>
        <Rect y={143} width={WIDTH} height={HEIGHT - 143} fill="#FFFBFC" />
        {MACHINE_READABLE_LINES.map((line, index) => (
          <Text
            key={line}
            x={15}
            letterSpacing={1.8}
            y={158 + index * 14}
            fontFamily={fontFamilies.regular}
            fontSize={10.5}
            fill="#2A1A24"
          >
            {line}
          </Text>
        ))}
      </G>
    </G>
  );
}

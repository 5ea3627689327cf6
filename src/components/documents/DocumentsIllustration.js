import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** Two stacked identity cards, for the empty list. */
export default function DocumentsIllustration() {
  const { colors, gradients } = useTheme();
  const [startColor, endColor] = gradients.hero;

  return (
    <Svg width={132} height={112} viewBox="0 0 132 112">
      <Defs>
        <LinearGradient id="identityCard" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <G transform="rotate(10 74 44)">
        <Rect x={28} y={13} width={94} height={62} rx={12} fill={colors.heroLabel} />
      </G>
      <G transform="rotate(-7 60 66)">
        <Rect x={8} y={32} width={104} height={68} rx={13} fill="url(#identityCard)" />
        <Rect x={20} y={47} width={28} height={38} rx={6} fill={colors.onGradientMuted} />
        <Circle cx={34} cy={61} r={6} fill={endColor} />
        <Path d="M24 81a10 10 0 0 1 20 0z" fill={endColor} />
        <Path
          d="M60 55h34M60 66h24M60 77h34"
          stroke={colors.onGradientMuted}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}

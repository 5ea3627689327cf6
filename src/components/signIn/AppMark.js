import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The app's mark, as in `assets/mark.svg`. */
export default function AppMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id="markGradient" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#1F181E" />
          <Stop offset="1" stopColor="#8A4A6E" />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={28} fill="url(#markGradient)" />
      <Path
        d="M38 33v-4a6 6 0 0 1 6-6h8a6 6 0 0 1 6 6v4"
        fill="none"
        stroke="#FFB690"
        strokeWidth={5}
      />
      <Rect x={19} y={32} width={58} height={41} rx={11} fill="#FFFFFF" />
      <Path
        d="M36.5 43.5 48 61.5l11.5-18"
        fill="none"
        stroke="#6B3A57"
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

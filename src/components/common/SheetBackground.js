import { View } from 'react-native';

/** Replaces the library's background, which screen readers announce as a slider. */
export default function SheetBackground({ style }) {
  return <View style={style} />;
}

import { StyleSheet, View } from 'react-native';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import Divider from '../common/Divider';

const MIN_TWO_COLUMN_WIDTH = 290;

/** Two equal columns with a divider, or two rows below `minWidth` of text-scaled screen width. */
export default function ColumnPair({ left, right, minWidth = MIN_TWO_COLUMN_WIDTH }) {
  const hasColumns = useScaledWidth() >= minWidth;

  return (
    <View style={hasColumns && styles.pair}>
      <View style={hasColumns && styles.column}>{left}</View>
      <Divider isVertical={hasColumns} />
      <View style={hasColumns && styles.column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  column: { flex: 1 },
});

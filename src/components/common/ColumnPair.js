import { StyleSheet, View } from 'react-native';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import Divider from './Divider';

/** Two equal columns with a divider, or two rows below `minWidth` of text-scaled screen width. */
export default function ColumnPair({ left, right, minWidth = MIN_TWO_COLUMN_WIDTH }) {
  const hasColumns = !useIsNarrow(minWidth);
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

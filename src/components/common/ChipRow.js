import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useScrollToSelection } from '../../hooks/useScrollToSelection';
import { spacing } from '../../theme';
import Chip, { CHIP_TARGET_PADDING } from './Chip';
import ChipScroller from './ChipScroller';

const MIN_WIDTH_PER_EQUAL_COLUMN = 128;

/** A choice among `options`: one scrolling row, or a grid of `columns`. */
export default function ChipRow({
  options,
  value,
  onChange,
  onLongPress,
  isMultiple = false,
  columns,
  label,
  children,
}) {
  const { scrollRef, trackLayout } = useScrollToSelection(value);
  // Exactly `columns` chips fit. Where a label may not fit its column, the chip grows instead.
  const widthProperty = useIsNarrow(columns * MIN_WIDTH_PER_EQUAL_COLUMN)
    ? 'minWidth'
    : 'flexBasis';
  const columnStyle = columns && { flexGrow: 1, [widthProperty]: `${100 / columns - 3}%` };
  const chips = options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={String(optionValue)}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isMultiple ? value.includes(optionValue) : value === optionValue}
      isDense={Boolean(columns)}
      onPress={() => onChange(isMultiple ? xor(value, [optionValue]) : optionValue)}
      onLongPress={onLongPress && (() => onLongPress(optionValue))}
      onLayout={(event) => trackLayout(optionValue, event.nativeEvent.layout)}
      style={columnStyle}
      {...chipProps}
    />
  ));
  const Container = columns ? View : ChipScroller;
  return (
    <Container
      ref={columns ? undefined : scrollRef}
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={columns && styles.grid}
    >
      {chips}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.chipGap,
    rowGap: spacing.chipGap - 2 * CHIP_TARGET_PADDING,
    marginVertical: -CHIP_TARGET_PADDING,
  },
});

import { StyleSheet } from 'react-native';
import { shadows, sizes, spacing } from '../../theme';
import IconButton from './IconButton';

/** The floating action button of a tab screen. */
export default function Fab({ label, onPress }) {
  return (
    <IconButton
      icon="add"
      iconSize={28}
      label={label}
      variant="primary"
      onPress={onPress}
      style={styles.fab}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    ...shadows.fab,
    position: 'absolute',
    right: spacing.xxl,
    bottom: spacing.lg,
    width: sizes.fabSize,
    height: sizes.fabSize,
  },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Badge from './Badge';

/** Wrapping badges below the text of a row. `badges` holds Badge props. */
export default function BadgeRow({ badges }) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

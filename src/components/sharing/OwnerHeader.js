import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Avatar from '../common/Avatar';
import Text from '../common/Text';

export default function OwnerHeader({ name, email, isFirst }) {
  return (
    <View accessible role="heading" style={[styles.header, !isFirst && styles.laterHeader]}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  laterHeader: { paddingTop: spacing.sectionGap },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

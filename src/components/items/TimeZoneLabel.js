import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';

export default function TimeZoneLabel({ children }) {
  return (
    <View style={styles.label}>
      <Icon name="globe-outline" size={sizes.iconSmall} color="accent" />
      <Text variant="bodySmall" color="accent" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});

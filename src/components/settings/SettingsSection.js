import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionHeader title={title} />}
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

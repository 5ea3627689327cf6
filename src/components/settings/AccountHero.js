import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import Avatar from '../common/Avatar';
import Divider from '../common/Divider';
import GradientCard from '../common/GradientCard';
import Text from '../common/Text';
import SyncStatus from './SyncStatus';

export default function AccountHero() {
  const { colors } = useTheme();
  const { user } = useServices();
  const name = user.displayName || user.email;
  return (
    <GradientCard rings="topRight" style={styles.hero}>
      <View style={styles.account}>
        <Avatar name={name} size={52} tone="hero" />
        <View style={styles.texts}>
          <Text variant="heading" color="onGradient" numberOfLines={2}>
            {name}
          </Text>
          {name !== user.email && (
            <Text variant="bodySmall" color="onGradientMuted" numberOfLines={2}>
              {user.email}
            </Text>
          )}
        </View>
      </View>
      <Divider style={{ backgroundColor: colors.gradientRing }} />
      <SyncStatus />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingVertical: spacing.lg },
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

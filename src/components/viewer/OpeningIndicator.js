import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export default function OpeningIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={t('viewer.opening')}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});

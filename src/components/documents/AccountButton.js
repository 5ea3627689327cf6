import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { sizes } from '../../theme';
import Avatar from '../common/Avatar';
import Touchable from '../common/Touchable';

export default function AccountButton() {
  const { t } = useTranslation();
  const name = useSession(({ user }) => user?.displayName || user?.email || '');

  return (
    <Touchable
      aria-label={t('documents.openSettings')}
      onPress={() => router.navigate('/settings')}
      style={styles.button}
    >
      <Avatar name={name} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.minTouchTargetSize,
    minHeight: sizes.minTouchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppLock } from '../../hooks/settings/useAppLock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import Button from '../common/Button';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import Rings from '../common/Rings';
import Text from '../common/Text';

const RING_DIAMETERS = [152, 200, 248];
const MESSAGE_KEYS = {
  failed: 'settings.appLock.failedMessage',
  unavailable: 'settings.appLock.unavailableMessage',
};

export default function LockScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appLock } = useServices();
  const insets = useSafeAreaInsets();
  const lastResult = useAppLock((state) => state.lastResult);
  const isUnavailable = lastResult === 'unavailable';
  const message = t(MESSAGE_KEYS[lastResult] ?? 'settings.appLock.lockedMessage');
  useAnnouncement(lastResult in MESSAGE_KEYS && message);
  useHardwareBack(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <GradientCard radius={0} rings={null} style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.summary}>
          <Rings diameters={RING_DIAMETERS}>
            <View style={[styles.disc, { backgroundColor: colors.gradientOverlay }]}>
              <Icon
                name={isUnavailable ? 'lock-open' : 'lock-closed'}
                size={44}
                color="onGradient"
              />
            </View>
          </Rings>
          <Text
            role="heading"
            variant="display"
            color="onGradient"
            align="center"
            style={styles.title}
          >
            {t(
              isUnavailable ? 'settings.appLock.unavailableTitle' : 'settings.appLock.lockedTitle',
            )}
          </Text>
          <Text color="onGradientMuted" align="center">
            {message}
          </Text>
        </View>
        {isUnavailable ? (
          <Button
            variant="light"
            label={t('settings.appLock.continueWithoutLock')}
            onPress={appLock.continueWithoutLock}
          />
        ) : (
          <Button
            variant="light"
            icon="finger-print"
            label={t('settings.appLock.unlock')}
            onPress={appLock.unlock}
          />
        )}
      </ScrollView>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, padding: 0 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xxl },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 104,
    height: 104,
    borderRadius: radii.pill,
  },
  title: { marginTop: spacing.lg },
});

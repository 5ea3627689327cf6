import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '../src/components/common/Text';
import AppMark from '../src/components/signIn/AppMark';
import SignInActions from '../src/components/signIn/SignInActions';
import SignInHero from '../src/components/signIn/SignInHero';
import { spacing } from '../src/theme';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      <StatusBar style="light" />
      <SignInHero />
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <AppMark size={56} />
          <Text role="heading" variant="display" allowFontScaling={false} style={styles.name}>
            {t('common.appName')}
          </Text>
        </View>
        <Text variant="input" color="textSecondary" align="center" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      <SignInActions />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 2,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  name: { fontSize: 42, lineHeight: 50, letterSpacing: -1.4 },
  tagline: { lineHeight: 24 },
});

import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { SAMPLE_NOTE_PASSWORD, TEST_ACCOUNTS } from './testAccounts';

// It stands in for a system prompt, so it is drawn outside the app's theme and providers.
const PALETTES = {
  light: { surface: '#FFFFFF', row: '#F5F5F5', text: '#1A1A1A', secondaryText: '#5F6063' },
  dark: { surface: '#1E2024', row: '#2C2E34', text: '#F0F1F2', secondaryText: '#A8ACB3' },
};
const AVATAR_COLORS = ['#8A4A6E', '#22703C', '#2D5C9E'];

function getInitials(displayName) {
  return displayName.replace(/(\w)\w*\s*/g, '$1');
}

/** Calls `onChoose` with a test account, or with null when cancelled. */
export default function AccountChooser({ onChoose }) {
  const palette = PALETTES[useColorScheme()] ?? PALETTES.light;
  const textColor = { color: palette.text };
  const secondaryColor = { color: palette.secondaryText };

  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => onChoose(null)}>
      <View style={styles.scrim}>
        <View style={[styles.card, { backgroundColor: palette.surface }]}>
          <Text role="heading" style={[styles.title, textColor]}>
            Choose a test account
          </Text>
          <Text style={[styles.detail, styles.introduction, secondaryColor]}>
            Locked notes open with “{SAMPLE_NOTE_PASSWORD}”.
          </Text>
          {Object.values(TEST_ACCOUNTS).map((account, index) => (
            <Pressable
              key={account.subject}
              role="button"
              aria-label={account.displayName}
              onPress={() => onChoose(account)}
              style={({ pressed }) => [
                styles.row,
                { backgroundColor: palette.row },
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.avatar, { backgroundColor: AVATAR_COLORS[index] }]}>
                <Text style={[styles.label, styles.initials]}>
                  {getInitials(account.displayName)}
                </Text>
              </View>
              <View style={styles.rowText}>
                <Text style={[styles.label, textColor]}>{account.displayName}</Text>
                <Text style={[styles.detail, secondaryColor]}>{account.email}</Text>
                <Text style={[styles.detail, secondaryColor]}>{account.description}</Text>
              </View>
            </Pressable>
          ))}
          <Pressable
            role="button"
            onPress={() => onChoose(null)}
            style={({ pressed }) => [styles.cancel, pressed && styles.pressed]}
          >
            <Text style={[styles.label, textColor]}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 16, backgroundColor: '#150F14A3' },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: 32,
    padding: 20,
    gap: 8,
  },
  title: { fontFamily: 'WorkSans_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  introduction: { marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12, borderRadius: 20 },
  rowText: { flex: 1 },
  avatar: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { color: '#FFFFFF' },
  label: { fontFamily: 'WorkSans_600SemiBold', fontSize: 16, lineHeight: 20 },
  detail: { fontFamily: 'WorkSans_400Regular', fontSize: 13, lineHeight: 18 },
  cancel: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

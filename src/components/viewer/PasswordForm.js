import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import TextField from '../common/TextField';

// Keeps the error and the button above the keyboard too.
const KEYBOARD_OFFSET = 2 * sizes.buttonHeight + spacing.lg;

export default function PasswordForm({ isIncorrect, onSubmit }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => password !== '' && onSubmit(password);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Card isPadded style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon="lock-closed-outline" tone="accent" />
          <View style={styles.headingText}>
            <Text variant="heading" role="heading">
              {t('viewer.password.title')}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('viewer.password.message')}
            </Text>
          </View>
        </View>
        <TextField
          label={t('viewer.password.label')}
          value={password}
          error={isIncorrect ? t('viewer.password.incorrect') : undefined}
          isSecure
          autoFocus
          autoComplete="off"
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
        <Button
          label={t('viewer.password.submit')}
          disabled={password === ''}
          onPress={submitPassword}
        />
      </Card>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.screenGutter },
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1, gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../theme';
import BareTextInput from '../common/BareTextInput';

/** The body input. Only this component renders on a keystroke. */
export default function NoteTextInput({ editor, ref }) {
  const { t } = useTranslation();
  const text = useStore(editor.store, (state) => state.text);
  // A keyboard would learn the words of a locked note and suggest them in other apps.
  const allowsSuggestions = useStore(editor.store, (state) => !state.isEncrypted);

  return (
    <BareTextInput
      multiline
      ref={ref}
      aria-label={t('notes.editor.textLabel')}
      placeholder={t('notes.editor.textPlaceholder')}
      value={text}
      onChangeText={editor.setText}
      autoComplete="off"
      autoCorrect={allowsSuggestions}
      spellCheck={allowsSuggestions}
      scrollEnabled={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: 160,
    paddingTop: spacing.rowPadding,
    paddingBottom: spacing.lg,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});

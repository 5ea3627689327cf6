import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { typography } from '../../theme';
import { SheetSettledContext } from './sheetSettledContext';

/** A themed `TextInput` without a frame. Inside a `Sheet` it lifts the sheet above the keyboard. */
export default function BareTextInput({ ref, autoFocus = false, onFocus, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  // The argument makes the hook return null outside a sheet.
  const sheet = useBottomSheetInternal(true);
  const isSettled = useContext(SheetSettledContext);
  const inputRef = useRef(null);
  const isFocusDeferredRef = useRef(autoFocus && !isSettled);
  useImperativeHandle(ref, () => inputRef.current, []);

  // A keyboard that opens while the sheet slides in leaves the sheet at the wrong position.
  useEffect(() => {
    if (isSettled && isFocusDeferredRef.current) {
      isFocusDeferredRef.current = false;
      inputRef.current.focus();
    }
  }, [isSettled]);

  function handleFocus(event) {
    const target = event?.nativeEvent.target;
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && isSettled}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      onFocus={handleFocus}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

// A line height misaligns single-line inputs on iOS.
const { fontFamily, fontSize, letterSpacing } = typography.input;

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

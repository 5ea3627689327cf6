import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import BareTextInput from './BareTextInput';
import Field from './Field';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';

const SECURE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export default function TextField({
  label,
  hint,
  error,
  helpText,
  icon,
  isSecure = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} helpText={helpText} style={style}>
      <FieldFrame hasError={Boolean(error)} isFocused={isFocused}>
        {icon && <Icon name={icon} size={sizes.iconMedium} color="accent" style={styles.icon} />}
        <BareTextInput
          aria-label={label}
          multiline={multiline}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, icon && styles.inputAfterIcon, multiline && styles.multiline]}
          {...(isSecure && SECURE_INPUT_PROPS)}
          {...inputProps}
        />
        {isSecure && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md },
  input: { flex: 1, minHeight: sizes.fieldHeight - 4, paddingHorizontal: spacing.rowPadding },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.rowPadding,
    paddingBottom: spacing.rowPadding,
    textAlignVertical: 'top',
  },
});

import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/i18n';
import { colors, spacing } from '@/ui/tokens';

import { IconButton } from '../buttons/icon-button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { inputStyles } from './input-styles';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Hides the text, and adds a button that reveals it. */
  isPassword?: boolean;
  /** For a code or an ID: left to right and never corrected, as an email or a password is. */
  isIdentifier?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  isPassword = false,
  isIdentifier = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isCredential =
    isPassword ||
    isIdentifier ||
    inputProps.keyboardType === 'email-address' ||
    inputProps.inputMode === 'email';

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          !!error && inputStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.brandLight}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isCredential && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            inputStyles[direction],
            isCredential && styles.leftToRight,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr' },
  multiline: {
    minHeight: 112,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});

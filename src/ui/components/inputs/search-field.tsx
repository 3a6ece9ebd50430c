import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '@/i18n';
import { colors, radii, spacing } from '@/ui/tokens';

import { IconButton } from '../buttons/icon-button';
import { Icon } from '../content/icon';
import { inputStyles } from './input-styles';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** The accessible name, and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isLoading?: boolean;
}

export function SearchField({
  label,
  isLoading = false,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focusedBox]}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      ) : (
        <Icon name="search" color={colors.textSecondary} />
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.brandLight}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, inputStyles[direction], styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          color={colors.textSecondary}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: spacing.lg, paddingEnd: spacing.xs, borderRadius: radii.full },
  input: { paddingHorizontal: spacing.sm },
});

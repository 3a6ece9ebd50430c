import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/ui/tokens';

import { IconButton } from '../buttons/icon-button';
import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { inputStyles } from './input-styles';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A field that shows its value, and opens a picker or a sheet to change it. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = frameProps;
  const isClearable = onClear !== undefined && valueText !== null;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={[inputStyles.box, !!error && inputStyles.invalidBox]}>
        <Touchable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <Text
            variant="subheading"
            weight="regular"
            color={valueText === null ? colors.textSecondary : colors.text}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} color={colors.brand} />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearField', { label })}
            color={colors.textSecondary}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});

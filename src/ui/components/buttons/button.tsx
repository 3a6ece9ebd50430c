import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, controlHeights, radii, shadows, spacing } from '@/ui/tokens';

import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'muted' | 'text' | 'danger' | 'dangerMuted';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof controlHeights;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

const contentColors: Record<ButtonVariant, string> = {
  primary: colors.textInverse,
  secondary: colors.brand,
  muted: colors.text,
  text: colors.brand,
  danger: colors.textInverse,
  dangerMuted: colors.danger,
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const color = contentColors[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        { minHeight: controlHeights[size] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'subheading' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  loading: { opacity: 0.85 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
  dangerMuted: { backgroundColor: colors.dangerBackground },
});

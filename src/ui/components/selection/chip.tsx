import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/ui/tokens';

import { Touchable } from '../buttons/touchable';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Use `radio` for one choice of several, and `checkbox` for any number. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  ...props
}: ChipProps): ReactElement {
  const color = isSelected ? colors.textInverse : colors.text;

  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? color : colors.brand} />}
      <Text variant="label" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

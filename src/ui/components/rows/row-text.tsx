import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, controlHeights, spacing } from '@/ui/tokens';

import { Text } from '../content/text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  color?: string;
  children?: ReactNode;
}

export function RowText({ title, subtitle, color, children }: RowTextProps): ReactElement {
  return (
    <View style={rowStyles.text}>
      <Text variant="subheading" weight="medium" color={color}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Text>
      )}
      {!!children && <View style={rowStyles.detail}>{children}</View>}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeights.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  detail: { gap: spacing.xs, marginTop: spacing.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/components';
import { colors, radii, spacing } from '@/ui/tokens';

interface ExplanationProps {
  overline?: string;
  overlineColor?: string;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** One reason for a medication's color, on a white block. */
export function Explanation({
  overline,
  overlineColor = colors.textSecondary,
  title,
  message,
  children,
}: ExplanationProps): ReactElement {
  return (
    <View style={styles.block}>
      <View>
        {!!overline && (
          <Text variant="caption" weight="semibold" color={overlineColor}>
            {overline}
          </Text>
        )}
        <Text variant="subheading">{title}</Text>
        {!!message && <Text color={colors.textSecondary}>{message}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, padding: 14, borderRadius: radii.md, backgroundColor: colors.surface },
});

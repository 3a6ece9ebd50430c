import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, controlHeights, spacing } from '@/ui/tokens';

import { Text } from '../content/text';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A read-only label and value. A long value moves below its label. */
export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text color={colors.textSecondary} style={styles.text}>
        {label}
      </Text>
      <Text variant="label" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: controlHeights.medium,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/ui/tokens';

import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  tone?: 'default' | 'brand';
  action?: ReactNode;
}

export function SectionHeading({
  title,
  tone = 'default',
  action,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="subheading"
        color={tone === 'brand' ? colors.brand : colors.text}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
});

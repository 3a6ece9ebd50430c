import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/ui/tokens';

interface FieldRowProps {
  /** The width, at the default text size, below which a field moves to its own line. */
  minimumFieldWidth: number;
  children: ReactNode;
}

export function FieldRow({ minimumFieldWidth, children }: FieldRowProps): ReactElement {
  const flexBasis = minimumFieldWidth * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.field, { flexBasis }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});

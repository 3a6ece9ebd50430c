import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { Text } from '@/ui/components';
import { SafetyIcon, useSafetyAppearance } from '@/ui/safety';
import { radii, spacing } from '@/ui/tokens';

interface StatusPanelProps {
  state: AlertState;
  message: string;
  children?: ReactNode;
}

/** The overall color of a screening, with the sentence that explains it. */
export function StatusPanel({ state, message, children }: StatusPanelProps): ReactElement {
  const { label, textColor, backgroundColor, borderColor } = useSafetyAppearance(state);

  return (
    <View testID="screening-status" style={[styles.panel, { backgroundColor, borderColor }]}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <View style={styles.titleRow}>
          <SafetyIcon isDecorative state={state} size={26} />
          <Text variant="heading" color={textColor} style={styles.title}>
            {label}
          </Text>
        </View>
        <Text>{message}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  summary: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

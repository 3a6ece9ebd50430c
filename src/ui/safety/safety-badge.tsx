import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { Text } from '@/ui/components/content/text';
import { radii, spacing } from '@/ui/tokens';

import { SafetyIcon } from './safety-icon';
import { useSafetyAppearance } from './use-safety-appearance';

interface SafetyBadgeProps {
  state: AlertState;
  /** Replaces the state's own label, for example with a severity. */
  label?: string;
}

export function SafetyBadge({ state, label }: SafetyBadgeProps): ReactElement {
  const { backgroundColor, borderColor, textColor, label: stateLabel } = useSafetyAppearance(state);

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor, borderColor }]}>
        <SafetyIcon isDecorative state={state} size={16} />
        <Text variant="caption" weight="semibold" color={textColor} style={styles.label}>
          {label ?? stateLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});

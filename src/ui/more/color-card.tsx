import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { Card, Text } from '@/ui/components';
import { SafetyIcon, useSafetyAppearance } from '@/ui/safety';
import { spacing } from '@/ui/tokens';

interface ColorCardProps {
  state: AlertState;
  /** Adds the next step for a patient. */
  hasAdvice: boolean;
}

export function ColorCard({ state, hasAdvice }: ColorCardProps): ReactElement {
  const { t } = useTranslation();
  const { label, textColor, backgroundColor, borderColor } = useSafetyAppearance(state);

  return (
    <Card tone="muted" style={[styles.card, { backgroundColor, borderColor }]}>
      <View style={styles.header}>
        <SafetyIcon isDecorative state={state} size={24} />
        <Text role="heading" variant="subheading" color={textColor} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text>{t(`more.colors.meaning.${state}`)}</Text>
      {hasAdvice && <Text variant="label">{t(`more.colors.advice.${state}`)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 1.5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});

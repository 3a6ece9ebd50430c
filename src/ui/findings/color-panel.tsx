import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { AlertState } from '@/models/alert-state';
import { Text } from '@/ui/components';
import { useAnnouncement } from '@/ui/components/feedback/use-announcement';
import { SafetyIcon, useSafetyAppearance } from '@/ui/safety';
import { radii, spacing } from '@/ui/tokens';

interface ColorPanelProps {
  state: AlertState;
  /** Replaces the state's icon and label while the result is on its way. */
  isChecking?: boolean;
  /** Shown below the label, before the reasons. */
  summary?: string;
  children: ReactNode;
}

export function ColorPanel({
  state,
  isChecking = false,
  summary,
  children,
}: ColorPanelProps): ReactElement {
  const { t } = useTranslation();
  const { backgroundColor, borderColor, textColor, label } = useSafetyAppearance(state);
  const title = isChecking ? t('findings.stale.checking.title') : label;
  useAnnouncement(title);

  return (
    <View style={[styles.panel, { backgroundColor, borderColor }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          {isChecking ? (
            <ActivityIndicator aria-hidden color={textColor} />
          ) : (
            <SafetyIcon isDecorative state={state} size={28} />
          )}
          <Text role="heading" variant="heading" color={textColor} style={styles.title}>
            {title}
          </Text>
        </View>
        {!!summary && <Text weight="medium">{summary}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderWidth: 1.5, borderRadius: radii.card },
  header: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/ui/tokens';

import { Text } from '../content/text';
import { useAnnouncement } from '../feedback/use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" weight="medium" color={colors.danger}>
      {message}
    </Text>
  );
}

/** Puts a label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional = false,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <Text variant="label" weight="medium" style={styles.label}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" color={colors.textSecondary}>
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexShrink: 1 },
});

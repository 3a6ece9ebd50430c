import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useRecords } from '@/hooks/use-stored-data';
import { parseTimeString } from '@/models/date-strings';
import { getMedicationName } from '@/models/records';
import { REMINDER_ACTIONS } from '@/models/reminders/reminder';
import { Text } from '@/ui/components';
import { BrandMark } from '@/ui/illustrations/brand-mark';
import { colors, radii, shadows, spacing } from '@/ui/tokens';

import { useReminderText } from './use-reminder-text';

/** Shows a reminder as it would arrive, for one of the patient's medications or an example. */
export function NotificationPreview(): ReactElement {
  const { t } = useTranslation();
  const formatDoses = useReminderText();
  const medication = useRecords('medications').find(
    ({ active, times }) => active && times.length > 0,
  );
  const { title, body } = formatDoses([
    {
      name: medication ? getMedicationName(medication) : t('reminders.names.exampleName'),
      time: parseTimeString(medication?.times[0] ?? '08:00').getTime(),
      doseAmount: medication?.doseAmount ?? 1,
      doseUnit: medication?.doseUnit ?? 'tablet',
    },
  ]);

  return (
    <View accessible style={styles.backdrop}>
      <Text variant="caption" weight="medium" color={colors.brand} align="center">
        {t('reminders.names.preview')}
      </Text>
      <View style={styles.notification}>
        <View style={styles.content}>
          <Svg width={32} height={38} viewBox="0 0 110 128" aria-hidden>
            <BrandMark transform="translate(55 64)" />
          </Svg>
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {body}
            </Text>
          </View>
        </View>
        <View style={styles.actions}>
          {REMINDER_ACTIONS.map((action) => (
            <Text key={action} variant="caption" color={colors.textSecondary}>
              {t(`reminders.action.${action}`)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brandBackground,
  },
  notification: {
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

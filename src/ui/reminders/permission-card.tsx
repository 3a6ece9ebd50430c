import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { Button, Card, IconTile, SkeletonList, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { useSystemSettings } from './use-system-settings';

export function PermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { status } = useReminderPermission();
  const { enableNotifications } = useSystemSettings();
  if (!status) return <SkeletonList rowCount={1} />;

  const isGranted = status === 'granted';
  const state = isGranted ? 'on' : 'off';

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconTile name={isGranted ? 'notifications' : 'notifications-off-outline'} size={48} />
        <View style={styles.text}>
          <Text variant="subheading">{t(`reminders.status.${state}`)}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t(`reminders.status.${state}Message`)}
          </Text>
        </View>
      </View>
      {!isGranted && (
        <Button
          label={t(`reminders.enable.${status}`)}
          size="medium"
          onPress={enableNotifications}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNewRedAlerts } from '@/hooks/use-new-red-alerts';
import { isolateText } from '@/i18n';
import { getMedicationName } from '@/models/records';
import { IconButton, Text, Touchable } from '@/ui/components';
import { SafetyIcon, useSafetyAppearance } from '@/ui/safety';
import { radii, spacing } from '@/ui/tokens';

/** Announces medications that turned red unseen, such as one that was added offline. */
export function RedAlertBanners(): ReactElement[] {
  const { t } = useTranslation();
  const { alerts, dismissAlert } = useNewRedAlerts();
  const { backgroundColor, textColor } = useSafetyAppearance('red');

  return alerts.map((alert) => {
    const name = isolateText(getMedicationName(alert.medication));
    return (
      <View key={alert.medication.id} role="alert" style={[styles.banner, { backgroundColor }]}>
        <Touchable
          style={styles.link}
          onPress={() => router.push(`/medication/${alert.medication.id}`)}
        >
          <SafetyIcon isDecorative state="red" size={22} />
          <View style={styles.text}>
            <Text variant="label" color={textColor}>
              {t('today.redAlert.title', { name })}
            </Text>
            <Text variant="caption">{t('today.redAlert.message')}</Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          label={t('today.redAlert.dismiss', { name })}
          onPress={() => dismissAlert(alert)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radii.md },
  link: { flex: 1, flexDirection: 'row', gap: 10, paddingStart: 14, paddingVertical: spacing.md },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/hooks/use-session';
import { isolateText } from '@/i18n';
import { Avatar, Card, Icon, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

/** The signed-in user's name and email, and a professional's profession and licence number. */
export function IdentityCard({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role, licenceNo } = useUser();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={displayName} size={56} />
      <View style={styles.details}>
        <Text variant="subheading">{displayName}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {email}
        </Text>
        {role !== 'patient' && (
          <Text variant="caption" weight="semibold" color={colors.brand}>
            {t(`account.role.${role}`)}
            {!!licenceNo && ` · ${isolateText(licenceNo)}`}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});

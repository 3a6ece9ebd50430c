import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

export function ReviewNote({ isReviewed }: { isReviewed: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon
          name={isReviewed ? 'ribbon-outline' : 'hourglass-outline'}
          size={15}
          color={colors.brand}
        />
      </View>
      <Text variant="caption" weight="medium" color={colors.brand} style={styles.text}>
        {t(isReviewed ? 'products.reviewed' : 'products.notReviewed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});

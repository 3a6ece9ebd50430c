import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/ui/components';
import { radii, spacing } from '@/ui/tokens';

const CARD_COUNT = 2;

export function ProductSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <View style={styles.header}>
        <Skeleton width={72} height={72} radius={radii.card} />
        <View style={[styles.column, styles.titles]}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="85%" />
        </View>
      </View>
      {range(CARD_COUNT).map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="45%" />
          <Skeleton />
          <Skeleton width="75%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  card: { gap: spacing.lg, paddingVertical: spacing.xxl },
});

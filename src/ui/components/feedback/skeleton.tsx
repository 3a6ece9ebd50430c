import range from 'lodash/range';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/ui/tokens';

import { Card } from '../content/card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.block, { width, height, opacity, borderRadius: radius }]} />;
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {range(rowCount).map((index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
});

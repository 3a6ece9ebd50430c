import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/ui/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: 'neutral' | 'brand';
}

/** A status label that is not about safety, such as "Taken" or "Draft". */
export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const color = tone === 'brand' ? colors.brand : colors.textSecondary;

  return (
    <View style={styles.container}>
      <View style={[styles.tag, styles[tone]]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="caption" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  brand: { backgroundColor: colors.brandBackground },
  label: { flexShrink: 1 },
});

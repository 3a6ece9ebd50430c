import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StateCount } from '@/models/medication-list';
import { Text } from '@/ui/components';
import { SafetyIcon, useSafetyAppearance } from '@/ui/safety';
import { radii, spacing } from '@/ui/tokens';

/** The width of the longest word of a label, at the default text size. */
const MINIMUM_TILE_WIDTH = 62;

function CountTile({ state, count, isNarrow }: StateCount & { isNarrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { backgroundColor, borderColor, textColor, label } = useSafetyAppearance(state);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${count}`}
      style={[
        styles.tile,
        { backgroundColor, borderColor, minWidth: MINIMUM_TILE_WIDTH * fontScale },
        !isNarrow && styles.wideTile,
      ]}
    >
      <View style={styles.count}>
        <SafetyIcon isDecorative state={state} size={18} />
        <Text variant="heading" color={textColor}>
          {count}
        </Text>
      </View>
      <Text variant="footnote" weight="semibold" color={textColor} align="center">
        {t(`medications.list.count.${state}`)}
      </Text>
    </View>
  );
}

export function StateCounts({ counts }: { counts: StateCount[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {counts.map((item) => (
        // Four tiles share one row. Five wrap into rows of three and two.
        <CountTile key={item.state} {...item} isNarrow={counts.length === 4} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  wideTile: { flexBasis: '30%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

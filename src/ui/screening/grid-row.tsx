import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/i18n';
import type { GridRow, MedicinePair } from '@/models/interaction-grid';
import { Text, Touchable } from '@/ui/components';
import { colors, controlHeights, spacing } from '@/ui/tokens';

import { PairMark } from './pair-mark';

export const CELL_SIZE = controlHeights.small;
export const CELL_GAP = spacing.xs;
export const LABEL_WIDTH = 96;

interface GridCellProps {
  pair: MedicinePair;
  onPress: () => void;
}

export function GridCell({ pair, onPress }: GridCellProps): ReactElement {
  const { t } = useTranslation();
  // Twenty medicines make 190 cells, so a screen reader gets the clear ones from the row's label.
  const isClear = pair.state === 'clear';

  return (
    <Touchable
      aria-hidden={isClear}
      tabIndex={isClear ? -1 : 0}
      aria-label={t('screening.grid.cell', {
        first: pair.first.name,
        second: pair.second.name,
        state: t(`screening.pairState.${pair.state}`),
      })}
      onPress={onPress}
    >
      <PairMark state={pair.state} size={CELL_SIZE} />
    </Touchable>
  );
}

interface GridRowLabelProps {
  row: GridRow;
  /** Limits the label to two lines, so that it aligns with a separately scrolled row. */
  isPinned?: boolean;
}

export function GridRowLabel({ row, isPinned = false }: GridRowLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { name, isSubject } = row.medicine;
  const clearNames = row.pairs.flatMap(({ state, first }) => (state === 'clear' ? first.name : []));
  const accessibilityLabel = [
    isSubject ? name : t('screening.grid.currentName', { name }),
    clearNames.length > 0 && t('screening.grid.clearWith', { names: formatList(clearNames) }),
  ]
    .filter(Boolean)
    .join('. ');
  const pinnedLineCount = isSubject ? 2 : 1;

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={isPinned ? styles.pinnedLabel : styles.label}
    >
      <Text
        numberOfLines={isPinned ? pinnedLineCount : undefined}
        variant={isPinned ? 'caption' : 'label'}
        weight="semibold"
        style={styles.name}
      >
        {name}
      </Text>
      {!isSubject && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('screening.grid.current')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginStart: spacing.xs,
  },
  pinnedLabel: { flex: 1, alignItems: 'flex-start' },
  name: { flexShrink: 1, maxWidth: '100%' },
});

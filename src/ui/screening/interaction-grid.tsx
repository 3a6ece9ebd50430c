import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScreeningResult } from '@/api/generated';
import {
  buildInteractionGrid,
  createPairKey,
  PAIR_STATES,
  type GridRow,
  type MedicinePair,
} from '@/models/interaction-grid';
import { Card, SectionHeading, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { CELL_GAP, CELL_SIZE, GridCell, GridRowLabel } from './grid-row';
import { PairMark } from './pair-mark';
import { PairSheet } from './pair-sheet';

const LABEL_WIDTH = 96;
const HORIZONTAL_PADDING = 2 * (spacing.screen + spacing.md);

interface GridLayoutProps {
  rows: GridRow[];
  renderCell: (pair: MedicinePair) => ReactElement;
}

/** Each name ends its own row and heads the column below it. */
function FittedGrid({ rows, renderCell }: GridLayoutProps): ReactElement {
  return (
    <View style={styles.rows}>
      {rows.map((row) => (
        <View key={row.medicine.subjectId} style={styles.row}>
          {row.pairs.map(renderCell)}
          <GridRowLabel row={row} />
        </View>
      ))}
    </View>
  );
}

/** Row names stay pinned while the cells, and the names that head their columns, scroll. */
function ScrollingGrid({ rows, renderCell }: GridLayoutProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="caption" color={colors.textSecondary}>
        {t('screening.grid.scrollHint')}
      </Text>
      <View style={styles.scrollingGrid}>
        <View style={[styles.rows, styles.pinnedColumn]}>
          {rows.map((row) => (
            <GridRowLabel key={row.medicine.subjectId} row={row} isPinned />
          ))}
        </View>
        <ScrollView horizontal persistentScrollbar>
          <View style={styles.rows}>
            {rows.map(({ medicine, pairs }, rowIndex) => (
              <View key={medicine.subjectId} style={[styles.row, styles.scrollingRow]}>
                {pairs.map(renderCell)}
                {medicine.isSubject && rowIndex < rows.length - 1 && (
                  <Text
                    aria-hidden
                    variant="caption"
                    numberOfLines={1}
                    color={colors.textSecondary}
                    style={styles.columnName}
                  >
                    {medicine.name}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </>
  );
}

function Legend({ pairs }: { pairs: MedicinePair[] }): ReactElement {
  const { t } = useTranslation();
  const states = PAIR_STATES.filter((state) => pairs.some((pair) => pair.state === state));

  return (
    <View aria-hidden style={styles.legend}>
      {states.map((state) => (
        <View key={state} style={styles.legendItem}>
          <PairMark state={state} size={20} />
          <Text variant="footnote" color={colors.textSecondary} style={styles.legendLabel}>
            {t(`screening.pairState.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getPairKey({ first, second }: MedicinePair): string {
  return createPairKey(first.subjectId, second.subjectId);
}

export function InteractionGrid({ result }: { result: ScreeningResult }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const rows = buildInteractionGrid(result);
  const pairs = rows.flatMap((row) => row.pairs);
  const selectedPair = pairs.find((pair) => getPairKey(pair) === selectedKey);
  const cellsWidth = (rows.at(-1)?.pairs.length ?? 0) * (CELL_SIZE + CELL_GAP);
  const isFitting = cellsWidth + LABEL_WIDTH * fontScale <= width - HORIZONTAL_PADDING;
  const Grid = isFitting ? FittedGrid : ScrollingGrid;

  function renderCell(pair: MedicinePair): ReactElement {
    const key = getPairKey(pair);
    return <GridCell key={key} pair={pair} onPress={() => setSelectedKey(key)} />;
  }

  return (
    <>
      <SectionHeading title={t('screening.grid.title')} />
      <Card style={styles.card}>
        <Grid rows={rows} renderCell={renderCell} />
        <Legend pairs={pairs} />
      </Card>
      {selectedPair && <PairSheet pair={selectedPair} onClose={() => setSelectedKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  rows: { gap: CELL_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  scrollingGrid: { flexDirection: 'row', gap: spacing.sm },
  scrollingRow: { height: CELL_SIZE },
  pinnedColumn: { width: LABEL_WIDTH },
  columnName: { alignSelf: 'flex-end', marginStart: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScreeningResult } from '@/api/generated';
import {
  buildInteractionGrid,
  createPairKey,
  PAIR_STATES,
  type MedicinePair,
} from '@/models/interaction-grid';
import { Card, SectionHeading, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { CELL_GAP, CELL_SIZE, GridCell, GridRowLabel, LABEL_WIDTH } from './grid-row';
import { PairMark } from './pair-mark';
import { PairSheet } from './pair-sheet';
import { ScrollingGrid, type GridLayoutProps } from './scrolling-grid';

const HORIZONTAL_PADDING = 2 * (spacing.screen + spacing.md);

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

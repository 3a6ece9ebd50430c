import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GridRow, MedicinePair } from '@/models/interaction-grid';
import { Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { CELL_GAP, CELL_SIZE, GridRowLabel, LABEL_WIDTH } from './grid-row';

/** The column names repeat at this interval, so that one line of them is always in view. */
const ROWS_PER_COLUMN_HEADER = 6;
const COLUMN_HEADER_HEIGHT = 20;

export interface GridLayoutProps {
  rows: GridRow[];
  renderCell: (pair: MedicinePair) => ReactElement;
}

function hasColumnHeader(rowIndex: number): boolean {
  return rowIndex > 0 && rowIndex % ROWS_PER_COLUMN_HEADER === 0;
}

function ColumnHeader({ pairs }: { pairs: MedicinePair[] }): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.columnHeader]}>
      {pairs.map(({ first }) => (
        <Text
          key={first.subjectId}
          variant="tab"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          color={colors.textSecondary}
          style={styles.shortName}
        >
          {first.name}
        </Text>
      ))}
    </View>
  );
}

/** Row names stay pinned while the cells, and the names that head their columns, scroll. */
export function ScrollingGrid({ rows, renderCell }: GridLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The two sides align only if every row has one height, which fits two lines of a name.
  const rowStyle = [styles.row, { height: CELL_SIZE * Math.min(Math.max(fontScale, 1), 2) }];

  return (
    <>
      <Text variant="caption" color={colors.textSecondary}>
        {t('screening.grid.scrollHint')}
      </Text>
      <View style={styles.grid}>
        <View style={[styles.rows, styles.pinnedColumn]}>
          {rows.map((row, rowIndex) => (
            <Fragment key={row.medicine.subjectId}>
              {hasColumnHeader(rowIndex) && <View style={styles.columnHeader} />}
              <View style={rowStyle}>
                <GridRowLabel isPinned row={row} />
              </View>
            </Fragment>
          ))}
        </View>
        <ScrollView horizontal persistentScrollbar>
          <View style={styles.rows}>
            {rows.map(({ medicine, pairs }, rowIndex) => (
              <Fragment key={medicine.subjectId}>
                {hasColumnHeader(rowIndex) && <ColumnHeader pairs={pairs} />}
                <View style={rowStyle}>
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
              </Fragment>
            ))}
          </View>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm },
  rows: { gap: CELL_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  pinnedColumn: { width: LABEL_WIDTH },
  columnHeader: { height: COLUMN_HEADER_HEIGHT },
  shortName: { width: CELL_SIZE, writingDirection: 'ltr' },
  columnName: { alignSelf: 'flex-end', marginStart: spacing.xs },
});

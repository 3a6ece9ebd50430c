import type { ReactElement } from 'react';

import type { ScreeningResult } from '@/api/generated';

import { CheckedInputs } from './checked-inputs';
import { FindingList } from './finding-list';
import { GapList } from './gap-list';
import { InteractionGrid } from './interaction-grid';
import { ScreeningSummary } from './screening-summary';

/** A grid with more rows follows the findings, which it would otherwise push out of view. */
const MAXIMUM_LEADING_GRID_ROW_COUNT = 6;

/** Shows a live or frozen result, as direct children of a `Screen` with the standing notice. */
export function ScreeningResultView({ result }: { result: ScreeningResult }): ReactElement {
  const medicineCount = result.medicines.length;
  // The grid has no cell for an allergy or a condition, so such a worst finding comes before it.
  const isWorstFindingInGrid = result.findings[0]?.otherSubjectId !== null;
  const isGridFirst = isWorstFindingInGrid && medicineCount <= MAXIMUM_LEADING_GRID_ROW_COUNT;
  const grid = medicineCount > 1 && <InteractionGrid result={result} />;

  return (
    <>
      <ScreeningSummary result={result} />
      {isGridFirst && grid}
      <FindingList result={result} />
      <GapList result={result} />
      {!isGridFirst && grid}
      <CheckedInputs result={result} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { collectGaps, getScreeningState, hasComparison } from '@/models/screening';
import { Text } from '@/ui/components';

import { StatusPanel } from './status-panel';

/** The list below the findings has the rest. */
const MAXIMUM_NAMED_GAP_COUNT = 3;

export function ScreeningSummary({ result }: { result: ScreeningResult }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { medicines, unresolvedEntries, withheldSections } = collectGaps(result);
  const state = getScreeningState(result);
  const gapNames = [
    ...medicines.map(({ name }) => name),
    ...unresolvedEntries.flatMap(({ nameEn }) => nameEn ?? []),
    ...withheldSections.map((section) => t(`profile.section.${section}`)),
  ];

  const omittedCount = gapNames.length - MAXIMUM_NAMED_GAP_COUNT;
  const namedGaps = gapNames.slice(0, MAXIMUM_NAMED_GAP_COUNT);
  if (omittedCount > 0) namedGaps.push(t('screening.moreGaps', { omittedCount }));

  function describeResult(): string {
    if (!hasComparison(result)) return t('screening.nothingToCompare');
    if (state === 'grey') return t('screening.incomplete');
    const count = result.findings.length;
    if (count > 0) return t('screening.findingsToReview', { count });
    return t(result.hasPatient ? 'screening.noFindings' : 'screening.noInteractions');
  }

  return (
    <StatusPanel state={state} message={describeResult()}>
      {gapNames.length > 0 && (
        <Text variant="caption" weight="medium">
          {t('screening.gapSummary', { names: formatList(namedGaps) })}
        </Text>
      )}
    </StatusPanel>
  );
}
